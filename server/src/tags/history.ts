import {
  LIMITS,
  type EventPage,
  type HistoryQuery,
} from '@sensor-alert/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Queries } from '../core/database/engine';
import type { EventRow, Tables } from '../core/database/tables';
import { ownedTags, toTagEvent } from './tagRows';

export interface SeqRange {
  after_seq: number;
  through_seq: number;
}

type Events = SelectQueryBuilder<Tables, 'events', object>;

const eventsOf = (queries: Queries, accountId: string): Events =>
  queries.selectFrom('events').where('account_id', '=', accountId);

/** An account's events in a range, without those of tags that it has removed. */
export const visibleEvents = (
  queries: Queries,
  accountId: string,
  range: SeqRange,
) =>
  eventsOf(queries, accountId)
    .where('seq', '>', range.after_seq)
    .where('seq', '<=', range.through_seq)
    .where(
      'tag_id',
      'not in',
      queries
        .selectFrom('removed_tags')
        .select('tag_id')
        .where('account_id', '=', accountId),
    );

function readCursor(cursor: string) {
  const [occurredAt = 0, seq = 0] = cursor.split('-').map(Number);
  return { occurredAt, seq };
}

const cursorAfter = (event: EventRow) => `${event.occurred_at}-${event.seq}`;

async function pageOf(
  events: Events,
  { since, limit = LIMITS.defaultPageSize }: HistoryQuery,
): Promise<EventPage> {
  const rows = await events
    .where('occurred_at', '>=', since ? Date.parse(since) : 0)
    .selectAll()
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    events: rows.slice(0, limit).map(toTagEvent),
    nextCursor: last ? cursorAfter(last) : null,
  };
}

/** One tag's times never fall as `seq` rises, so its index gives the order of both. */
export function tagHistory(
  queries: Queries,
  accountId: string,
  tagId: string,
  query: HistoryQuery,
) {
  let events = eventsOf(queries, accountId)
    .where('tag_id', '=', tagId)
    .orderBy('occurred_at', 'desc')
    .orderBy('seq', 'desc');
  if (query.cursor) {
    const { occurredAt, seq } = readCursor(query.cursor);
    events = events.where(
      sql<boolean>`(occurred_at, seq) < (${occurredAt}, ${seq})`,
    );
  }
  return pageOf(events, query);
}

/** Where `since` begins, so that a last page does not search all older history. */
async function firstSeqSince(
  queries: Queries,
  accountId: string,
  since: string,
) {
  const firsts = await ownedTags(queries, accountId)
    .select(tag =>
      tag
        .selectFrom('events')
        .select('seq')
        .where('account_id', '=', accountId)
        .whereRef('tag_id', '=', 'tags.id')
        .where('occurred_at', '>=', Date.parse(since))
        .orderBy('occurred_at')
        .orderBy('seq')
        .limit(1)
        .as('seq'),
    )
    .execute();
  return Math.min(LAST_SEQ, ...firsts.map(({ seq }) => seq ?? LAST_SEQ));
}

const LAST_SEQ = Number.MAX_SAFE_INTEGER;

export async function accountHistory(
  queries: Queries,
  accountId: string,
  query: HistoryQuery,
  within: SeqRange = { after_seq: 0, through_seq: LAST_SEQ },
) {
  const { since, cursor } = query;
  const first = since ? await firstSeqSince(queries, accountId, since) : 0;
  const last = cursor ? readCursor(cursor).seq - 1 : LAST_SEQ;
  const events = visibleEvents(queries, accountId, {
    after_seq: Math.max(within.after_seq, first - 1),
    through_seq: Math.min(within.through_seq, last),
  });
  return pageOf(events.orderBy('seq', 'desc'), query);
}
