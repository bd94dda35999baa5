import type { OffPeriod, OffRecap, RecapTag } from '@sensor-alert/contract';
import { sql } from 'kysely';
import type { Queries } from '../core/database/engine';
import { isoTime } from '../core/time';
import { visibleEvents } from '../tags/history';
import { ownedTags } from '../tags/tagRows';
import type { OffSpan, OpenAtEnd } from './offPeriods';

const toOffPeriod = (period: OffSpan, eventCount: number): OffPeriod => ({
  id: period.id,
  startedAt: isoTime(period.started_at),
  endedAt: period.isCurrent ? null : isoTime(period.ended_at),
  startedBy: period.started_by,
  eventCount,
  countedThroughSeq: period.through_seq,
});

export async function withEventCounts(queries: Queries, periods: OffSpan[]) {
  const counted: OffPeriod[] = [];
  for (const period of periods) {
    const { count } =
      period.through_seq === period.after_seq
        ? { count: 0 }
        : await visibleEvents(queries, period.account_id, period)
            .select(({ fn }) => fn.countAll<number>().as('count'))
            .executeTakeFirstOrThrow();
    counted.push(toOffPeriod(period, count));
  }
  return counted;
}

export async function recapOf(
  queries: Queries,
  period: OffSpan,
): Promise<OffRecap> {
  const tallies = await visibleEvents(queries, period.account_id, period)
    .select(({ fn }) => [
      'tag_id',
      fn.countAll<number>().as('events'),
      fn
        .countAll<number>()
        .filterWhere(sql<boolean>`reason = 'CONTACT' and status = 'OPEN'`)
        .as('openings'),
      fn.sum<number>('off_open_ms').as('open_ms'),
    ])
    .groupBy('tag_id')
    .execute();
  const owned = await ownedTags(queries, period.account_id)
    .select(['id', 'name'])
    .orderBy('name')
    .execute();
  const tallyOf = new Map(tallies.map(tally => [tally.tag_id, tally]));
  const openAtEnd = new Map(JSON.parse(period.open_at_end) as OpenAtEnd);

  const tags = owned
    .filter(({ id }) => tallyOf.has(id) || openAtEnd.has(id))
    .map(({ id, name }): RecapTag => {
      const { events = 0, openings = 0, open_ms = 0 } = tallyOf.get(id) ?? {};
      return {
        tagId: id,
        name: name ?? id,
        eventCount: events,
        openCount: openings,
        openMs: open_ms + (openAtEnd.get(id) ?? 0),
        openAtEnd: openAtEnd.has(id),
      };
    })
    .sort(
      (a, b) =>
        Number(b.openAtEnd) - Number(a.openAtEnd) || b.openMs - a.openMs,
    );
  const eventCount = tags.reduce((sum, tag) => sum + tag.eventCount, 0);
  return { ...toOffPeriod(period, eventCount), tags };
}
