import type { TagEvent } from '@sensor-alert/contract';

/** Each event once, newest first as the server lists them. Of two copies the later list's is kept. */
export function mergeEvents(...lists: TagEvent[][]): TagEvent[] {
  const byId = new Map(lists.flat().map(event => [event.id, event]));
  return [...byId.values()].sort(
    (a, b) =>
      Date.parse(b.occurredAt) - Date.parse(a.occurredAt) || b.seq - a.seq,
  );
}

export const highestSeq = (events: TagEvent[]) =>
  Math.max(0, ...events.map(({ seq }) => seq));
