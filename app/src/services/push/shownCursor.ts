import type { PushHandler, PushMessage } from './PushGateway';
import type { PushStorage } from './PushStorage';

const REMEMBERED_IDS = 200;

/**
 * Wraps a handler so that it sees each push once, across restarts and tabs.
 *
 * The cursor is the IDs of the last pushes shown. Pushes are shown in order, so
 * all that comes before a known ID has been shown too. A `seq` would not do: a
 * server restored from a backup gives the same numbers to new events.
 */
export function showingOnce(
  disk: PushStorage,
  key: string,
  show: PushHandler,
): PushHandler {
  // A full or failing disk may cost a repeat after a restart, but never an alert.
  let unsaved: string[] = [];

  const load = () =>
    disk
      .read(key)
      .then((saved): string[] => JSON.parse(saved ?? '[]'))
      .catch(() => []);

  async function save(earlier: string[], shown: PushMessage[]) {
    unsaved = [...new Set([...earlier, ...shown.map(({ id }) => id)])].slice(
      -REMEMBERED_IDS,
    );
    await disk.write(key, JSON.stringify(unsaved)).then(
      () => (unsaved = []),
      () => {},
    );
  }

  return messages =>
    disk.exclusively(async () => {
      const shownIds = [...(await load()), ...unsaved];
      const lastShown = messages
        .map(({ id }) => shownIds.includes(id))
        .lastIndexOf(true);
      const fresh = messages.slice(lastShown + 1);
      if (fresh.length > 0) {
        await show(fresh);
        await save(shownIds, fresh);
      }
    });
}
