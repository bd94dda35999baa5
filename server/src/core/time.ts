export type Clock = () => number;

let last = { time: NaN, text: '' };

/** A frame names the same moment several times, and formatting one is slow. */
export function isoTime(time: number) {
  if (time !== last.time) {
    last = { time, text: new Date(time).toISOString() };
  }
  return last.text;
}

export const isoTimeOrNull = (time: number | null) =>
  time === null ? null : isoTime(time);
