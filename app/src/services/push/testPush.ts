import { SECOND_MS, type Push } from '@sensor-alert/contract';
import type { PushHandler } from './PushGateway';
import type { PushStorage } from './PushStorage';

const KEY = 'push-test';
const TABS_WITHIN_MS = 5 * SECOND_MS;

/**
 * Shows a test alert unless another tab just did. Its `id` counts from 1 for
 * each registration, so it tells a repeat only for a moment.
 */
export const showTestOnce = (
  disk: PushStorage,
  { id, push }: { id: number; push: Push },
  show: PushHandler,
) =>
  disk.exclusively(async () => {
    const now = Date.now();
    const saved = await disk.read(KEY).catch(() => null);
    const [lastId = 0, lastAt = 0] = saved?.split(' ').map(Number) ?? [];
    if (id <= lastId && Math.abs(now - lastAt) < TABS_WITHIN_MS) {
      return;
    }
    await show([
      {
        ...push,
        id: `test-${id}-${now}`,
        tagId: null,
        reason: 'CONTACT',
        occurredAt: new Date(now).toISOString(),
      },
    ]);
    await disk.write(KEY, `${id} ${now}`).catch(() => {});
  });
