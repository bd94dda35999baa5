import {
  composePush,
  LIMITS,
  quieterMode,
  type Change,
} from '@sensor-alert/contract';
import type { Queries } from '../core/database/engine';
import type { AccountRow, EventRow, TagRow } from '../core/database/tables';
import { visibleEvents, type SeqRange } from '../tags/history';
import { ownedTags, toTagEvent } from '../tags/tagRows';

/** The `seq` after which a returning phone is still owed pushes. */
export const owedAfter = (account: AccountRow, ackedSeq: number) =>
  account.alert_mode === 'OFF'
    ? account.last_seq
    : Math.max(ackedSeq, account.withdrawn_seq);

/**
 * The one place where an event becomes a push, on every path. `account` and `tag`
 * are as they are at the moment of sending.
 */
function changeFor(event: EventRow, tag: TagRow, account: AccountRow): Change {
  const isWithdrawn =
    event.seq <= account.withdrawn_seq || event.seq <= tag.claimed_seq;
  const mode = quieterMode(event.alert_mode, account.alert_mode);
  return {
    event: toTagEvent(event),
    push: isWithdrawn ? null : composePush(tag.name ?? tag.id, event, mode),
  };
}

export function changesFor(
  events: EventRow[],
  tags: TagRow[],
  account: AccountRow,
) {
  const changes: Change[] = [];
  for (const event of events) {
    const tag = tags.find(({ id }) => id === event.tag_id);
    if (tag) {
      changes.push(changeFor(event, tag, account));
    }
  }
  return changes;
}

/** The next frame's worth of a range, and the `seq` up to which that covers it. */
export async function readBacklog(
  queries: Queries,
  accountId: string,
  range: SeqRange,
) {
  const rows = await visibleEvents(queries, accountId, range)
    .selectAll()
    .orderBy('seq')
    .limit(LIMITS.changesPerFrame + 1)
    .execute();
  const events = rows.slice(0, LIMITS.changesPerFrame);
  const tagIds = new Set(events.map(event => event.tag_id));
  const owned = await ownedTags(queries, accountId).selectAll().execute();
  const firstLeft = rows[LIMITS.changesPerFrame];
  return {
    events,
    tags: owned.filter(tag => tagIds.has(tag.id)),
    more: firstLeft !== undefined,
    throughSeq: firstLeft ? firstLeft.seq - 1 : range.through_seq,
  };
}
