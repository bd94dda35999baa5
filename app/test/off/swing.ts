import { randomUUID } from 'node:crypto';
import { LIMITS } from '@sensor-alert/contract';
import type { FittedTag } from '../support/standIn';

/** Opens and closes a closed tag many times, in as few reports as it takes. */
export async function swing(tag: FittedTag, times: number) {
  const boot = randomUUID();
  const readings = Array.from({ length: 2 * times }, (_, seq) => ({
    seq,
    contact: seq % 2 ? 'CLOSED' : 'OPEN',
  }));
  while (readings.length > 0) {
    await tag.report({
      boot,
      readings: readings.splice(0, LIMITS.readingsPerReport),
    });
  }
}
