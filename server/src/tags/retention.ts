import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY_MS } from '@sensor-alert/contract';
import { lockAccount } from '../accounts/accountRows';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database/database';
import type { RemovedTagRow } from '../core/database/tables';

const KEPT_AFTER_REMOVAL_MS = 30 * DAY_MS;
/** Few enough that reports do not wait for the purge. */
const EVENTS_PER_COMMIT = 2000;

/** Returns whether anything may be left. */
async function purgeSome(transaction: Transaction, removal: RemovedTagRow) {
  const { queries } = transaction;
  const { account_id, tag_id } = removal;
  await lockAccount(transaction, account_id);
  const stillRemoved = await queries
    .selectFrom('removed_tags')
    .select('tag_id')
    .where(row => row.and(removal))
    .executeTakeFirst();
  if (!stillRemoved) {
    return false;
  }
  const oldest = queries
    .selectFrom('events')
    .select('seq')
    .where(row => row.and({ account_id, tag_id }))
    .orderBy('occurred_at')
    .limit(EVENTS_PER_COMMIT);
  const { numDeletedRows } = await queries
    .deleteFrom('events')
    .where('account_id', '=', account_id)
    .where('seq', 'in', oldest)
    .executeTakeFirstOrThrow();
  if (numDeletedRows < EVENTS_PER_COMMIT) {
    await queries
      .deleteFrom('removed_tags')
      .where(row => row.and(removal))
      .execute();
    return false;
  }
  return true;
}

export async function purgeRemovedTags({ database, now }: Context) {
  const removals = await database.queries
    .selectFrom('removed_tags')
    .selectAll()
    .where('removed_at', '<=', now() - KEPT_AFTER_REMOVAL_MS)
    .execute();
  for (const removal of removals) {
    do {
      await nextTurn();
    } while (await database.transact(each => purgeSome(each, removal)));
  }
}
