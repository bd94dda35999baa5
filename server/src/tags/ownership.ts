import {
  LIMIT_MESSAGES,
  LIMITS,
  type TagClaim,
  type TagLookup,
} from '@sensor-alert/contract';
import { lockAccount } from '../accounts/accountRows';
import { markStale } from '../alerts/phones';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database/database';
import type { AccountRow, SessionRow, TagRow } from '../core/database/tables';
import { Refusal } from '../core/refusal';
import {
  keyOfTypedId,
  ownedBy,
  ownedTags,
  readTag,
  tagNotFound,
  toTag,
  UNPLACED,
} from './tagRows';

function assertClaimable(tag: TagRow, accountId: string) {
  if (tag.owner_id !== null && tag.owner_id !== accountId) {
    throw new Refusal('TAG_TAKEN', 'Tag already belongs to another account');
  }
}

/** Changes one tag under its lock and the account's, and tells the other phones. */
function changeTag(
  { database }: Context,
  session: SessionRow,
  typedId: string,
  decide: (
    tag: TagRow,
    account: AccountRow,
    transaction: Transaction,
  ) => Promise<Partial<TagRow>>,
) {
  return database.transact(async transaction => {
    const [tag] = await transaction.lockRows('tags', [keyOfTypedId(typedId)]);
    if (!tag) {
      throw tagNotFound();
    }
    const account = await lockAccount(transaction, session.account_id);
    const changes = await decide(tag, account, transaction);
    const changed = await transaction.queries
      .updateTable('tags')
      .set({ ...changes, revision: tag.revision + 1 })
      .where('match_key', '=', tag.match_key)
      .returningAll()
      .executeTakeFirstOrThrow();
    await markStale(transaction, account, 'tags', session);
    return toTag(changed);
  });
}

export async function lookUpTag(
  { database }: Context,
  session: SessionRow,
  typedId: string,
): Promise<TagLookup> {
  const tag = await readTag(database.queries, typedId);
  assertClaimable(tag, session.account_id);
  return { id: tag.id, sensorType: tag.sensor_type };
}

export const claimTag = (
  context: Context,
  session: SessionRow,
  { id, name }: TagClaim,
) =>
  changeTag(context, session, id, async (tag, account, { queries }) => {
    assertClaimable(tag, account.id);
    // A retry of a claim whose answer was lost.
    if (tag.owner_id === account.id) {
      return { name };
    }
    const owned = await ownedTags(queries, account.id).select('id').execute();
    if (owned.length >= LIMITS.tagsPerAccount) {
      throw new Refusal('LIMIT_REACHED', LIMIT_MESSAGES.tags);
    }
    await queries
      .deleteFrom('removed_tags')
      .where('account_id', '=', account.id)
      .where('tag_id', '=', tag.id)
      .execute();
    return {
      owner_id: account.id,
      name,
      claimed_seq: account.last_seq,
      // How long it stood open before is no part of this household's recaps.
      contact_since: context.now(),
    };
  });

export const renameTag = (
  context: Context,
  session: SessionRow,
  id: string,
  name: string,
) =>
  changeTag(context, session, id, async (tag, account) => {
    ownedBy(account.id, tag);
    return { name };
  });

export const removeTag = (context: Context, session: SessionRow, id: string) =>
  changeTag(context, session, id, async (tag, account, transaction) => {
    ownedBy(account.id, tag);
    await transaction.insertRows('removed_tags', [
      { account_id: account.id, tag_id: tag.id, removed_at: context.now() },
    ]);
    if (tag.plan_id !== null) {
      await markStale(transaction, account, 'plans', session);
    }
    return { owner_id: null, name: null, ...UNPLACED };
  });
