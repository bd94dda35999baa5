import { quieterMode, type AlertMode } from '@sensor-alert/contract';
import type { PushMessage } from '../push/PushGateway';
import { noticesFor } from './pushNotices';
import type { Notice, Tray } from './Tray';
import { dispensable } from './trayLimit';

export type Notifier = ReturnType<typeof createNotifier>;

/** The one way into the tray: never louder than the account's mode, and shut in Off. */
export function createNotifier(tray: Tray, currentMode: () => AlertMode) {
  /** What a batch that failed part-way did show, so that its replay skips those. */
  const shownOfBatch = new Set<string>();

  async function notify(notice: Notice) {
    if (currentMode() === 'OFF') {
      return;
    }
    await tray.prepare();
    await tray
      .list()
      .then(entries => tray.remove(dispensable(entries, notice)))
      // A tray that cannot be tidied must not cost the alert.
      .catch(() => {});
    // Read after the last wait, since the mode may have changed during it.
    const mode = quieterMode(notice.mode, currentMode());
    if (mode !== 'OFF') {
      await tray.show({ ...notice, mode });
    }
  }

  async function showPushes(messages: PushMessage[]) {
    const unseen = messages.filter(({ id }) => !shownOfBatch.has(id));
    for (const notice of noticesFor(unseen, Date.now())) {
      await notify(notice);
      shownOfBatch.add(notice.id);
    }
    shownOfBatch.clear();
  }

  return { notify, showPushes };
}
