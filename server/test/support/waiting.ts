import { setTimeout as sleep } from 'node:timers/promises';

export async function until(what, holds, withinMs = 20_000) {
  const deadline = performance.now() + withinMs;
  while (!(await holds())) {
    if (performance.now() > deadline) {
      throw new Error(`Timed out waiting for ${what}`);
    }
    await sleep(2);
  }
}
