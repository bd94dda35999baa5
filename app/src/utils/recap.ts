import type {
  OffPeriod,
  OffRecap,
  RecapTag,
  Tag,
} from '@sensor-alert/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { groupTags } from './tagGroups';
import {
  formatClock,
  formatDay,
  formatDayInSentence,
  formatSpan,
} from './time';
import { countOf, timesOf } from './words';

export interface RecapLine extends Omit<RecapTag, 'openAtEnd'> {
  isStillOpen: boolean;
}

const total = <Item>(items: Item[], amount: (item: Item) => number) =>
  items.reduce((sum, item) => sum + amount(item), 0);

/** A line per tag over one or more periods (newest first): open doors first, then the longest open. */
export function recapLines(recaps: OffRecap[], tags: Tag[]): RecapLine[] {
  const { open } = groupTags(tags);
  const entries = recaps.flatMap(recap => recap.tags);
  return tags
    .flatMap(tag => {
      const own = entries.filter(({ tagId }) => tagId === tag.id);
      return own.length === 0
        ? []
        : {
            tagId: tag.id,
            name: tag.name,
            eventCount: total(own, entry => entry.eventCount),
            openCount: total(own, entry => entry.openCount),
            openMs: total(own, entry => entry.openMs),
            isStillOpen: open.includes(tag) && own[0]?.openAtEnd === true,
          };
    })
    .sort(
      (a, b) =>
        Number(b.isStillOpen) - Number(a.isStillOpen) || b.openMs - a.openMs,
    );
}

export function describeRecapLine({
  openCount,
  openMs,
  eventCount,
}: RecapLine) {
  if (openCount > 0) {
    const times = timesOf(openCount);
    return `Opened ${times}, for ${formatSpan(openMs)}${openCount > 1 ? ' in all' : ''}`;
  }
  return openMs > 0
    ? `Already open, for ${formatSpan(openMs)}`
    : `Not opened, ${countOf(eventCount, 'other change')}`;
}

export const lengthOf = ({ startedAt, endedAt }: OffPeriod, now: number) =>
  (endedAt ? Date.parse(endedAt) : now) - Date.parse(startedAt);

/** "Today 14:05 to 16:10", "Yesterday 23:00 to today 07:00" or "Today 14:05 to now". */
export function describePeriod(
  { startedAt, endedAt }: OffPeriod,
  today: number,
) {
  const start = `${formatDay(startedAt, today)} ${formatClock(startedAt)}`;
  if (!endedAt) {
    return `${start} to now`;
  }
  const end = isSameDay(startedAt, endedAt)
    ? formatClock(endedAt)
    : `${formatDayInSentence(endedAt, today)} ${formatClock(endedAt)}`;
  return `${start} to ${end}`;
}

export function describeRecaps(recaps: OffRecap[], today: number) {
  const span = formatSpan(total(recaps, recap => lengthOf(recap, today)));
  const [only] = recaps;
  return only && recaps.length === 1
    ? `${describePeriod(only, today)} · ${span}`
    : `Off ${timesOf(recaps.length)}, for ${span} in all`;
}
