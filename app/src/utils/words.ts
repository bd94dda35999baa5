export const countOf = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const timesOf = (count: number) =>
  ['once', 'twice'][count - 1] ?? `${count} times`;

const NAMED_AT_MOST = 5;

/** "A", "A and B", "A, B and C", "A, B, C, D and 9 more". */
export function listOf(names: string[]) {
  const shown =
    names.length > NAMED_AT_MOST
      ? [
          ...names.slice(0, NAMED_AT_MOST - 1),
          `${names.length - NAMED_AT_MOST + 1} more`,
        ]
      : names;
  return [shown.slice(0, -1).join(', '), shown.at(-1)]
    .filter(Boolean)
    .join(' and ');
}
