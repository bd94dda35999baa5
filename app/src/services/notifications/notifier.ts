import { quieterMode, SECOND_MS, type AlertMode } from '@sensor-alert/contract';
import type { PushMessage } from '../push/PushGateway';
import { noticesFor } from './pushNotices';
import type { Notice, Tray } from './Tray';
import { dispensable } from './trayLimit';

const TRAY_PATIENCE_MS = 5 * SECOND_MS;

/** A call that never answers would hold up every later alert, unnoticed. */
const inTime = (call: Promise<void>) =>
  new Promise<void>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The tray did not answer')),
      TRAY_PATIENCE_MS,
    );
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export type Notifier = ReturnType<typeof createNotifier>;

/** The one way into the tray: never louder than the account's mode, and shut in Off. */
export function createNotifier(tray: Tray, currentMode: () => AlertMode) {
  /** What a batch that failed part-way did show, so that its replay skips those. */
  const shownOfBatch = new Set<string>();

  async function notify(notice: Notice) {
    if (currentMode() === 'OFF') {
      return;
    }
    await inTime(tray.prepare());
    // A tray that cannot be tidied must not cost the alert.
    await inTime(
      tray.list().then(entries => tray.remove(dispensable(entries, notice))),
    ).catch(() => {});
    // Read after the last wait, since the mode may have changed during it.
    const mode = quieterMode(notice.mode, currentMode());
    if (mode !== 'OFF') {
      await inTime(tray.show({ ...notice, mode }));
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
