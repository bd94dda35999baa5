import { setTimeout as sleep } from 'node:timers/promises';

/** A door that never rests. Like a real tag, it repeats a reading until it is acknowledged. */
export function keepSwinging(tag) {
  let isStopping = false;
  const door = { id: tag.id, acknowledged: 0, stop };

  async function swing() {
    while (!isStopping) {
      const seq = door.acknowledged;
      const readings = [{ seq, contact: seq % 2 ? 'CLOSED' : 'OPEN' }];
      const send = () => tag.tryReport({ boot: 'run', readings });
      while ((await send().catch(() => null))?.status !== 204) {
        await sleep(20, null, { ref: false });
      }
      door.acknowledged++;
      await sleep(20);
    }
  }
  const swinging = swing();

  function stop() {
    isStopping = true;
    return swinging;
  }
  return door;
}
