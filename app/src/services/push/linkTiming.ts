import { MINUTE_MS, SECOND_MS, STREAM_TIMING } from '@sensor-alert/contract';

export const LINK_TIMING = {
  /** From the start of an attempt to the server's `ready`. */
  readyWithinMs: 20 * SECOND_MS,
  deadAfterMs: STREAM_TIMING.deadAfterMs,
  /** For the answer to a ping that asks whether the link survived a pause. */
  probeWithinMs: 3 * SECOND_MS,
  /** A link that dies younger than this does not reset the back-off. */
  steadyAfterMs: 10 * SECOND_MS,
  firstRetryMs: SECOND_MS,
  longestRetryMs: MINUTE_MS,
};

/** Doubles with each failure, and is spread so that phones don't return all at once. */
export function retryDelay(failures: number): number {
  const { firstRetryMs, longestRetryMs } = LINK_TIMING;
  const ceiling = Math.min(firstRetryMs * 2 ** failures, longestRetryMs);
  return Math.round((ceiling * (1 + Math.random())) / 2);
}
