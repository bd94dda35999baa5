import type { BufferedReport } from '@sensor-alert/contract';

/** More than one, since a retry from before a restart can arrive after it. */
const BOOTS_REMEMBERED = 8;

type TakenSeqs = [boot: string, seq: number][];

export const NOTHING_TAKEN = '[]';

/** Picks the readings that the tag has not delivered before. */
export function takeNewReadings(
  takenSeqs: string,
  { boot, readings }: BufferedReport,
) {
  const boots = JSON.parse(takenSeqs) as TakenSeqs;
  let highest = boots.find(([known]) => known === boot)?.[1] ?? -1;
  const fresh = readings.filter(({ seq }) => {
    const isNew = seq > highest;
    highest = Math.max(highest, seq);
    return isNew;
  });
  const remembered: TakenSeqs = [
    [boot, highest],
    ...boots.filter(([known]) => known !== boot),
  ];
  return {
    fresh,
    takenSeqs: JSON.stringify(remembered.slice(0, BOOTS_REMEMBERED)),
  };
}
