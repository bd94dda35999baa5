import { tagMatchKey, type Placement } from '@sensor-alert/contract';
import type { Transaction } from '../core/database/database';
import type { TagRow } from '../core/database/tables';
import { ownedTags, tagNotFound, UNPLACED } from '../tags/tagRows';

const SPOT_COLUMNS = ['plan_id', 'plan_x', 'plan_y'] as const;

export async function lockOwnedTags(
  transaction: Transaction,
  accountId: string,
) {
  const owned = await ownedTags(transaction.queries, accountId)
    .select('match_key')
    .execute();
  const keys = owned.map(tag => tag.match_key);
  const locked = await transaction.lockRows('tags', keys);
  return locked.filter(tag => tag.owner_id === accountId);
}

/**
 * Makes these the only tags on a plan, in the locked rows too, taking them off
 * any other. Returns whether a tag moved.
 */
export async function placeTags(
  transaction: Transaction,
  tags: TagRow[],
  planId: string,
  placements: Placement[],
) {
  const spots = new Map(
    placements.map(({ tagId, x, y }) => [
      tagMatchKey(tagId),
      { plan_id: planId, plan_x: x, plan_y: y },
    ]),
  );
  if (tags.filter(tag => spots.has(tag.match_key)).length < spots.size) {
    throw tagNotFound();
  }
  const moved = tags.flatMap(tag => {
    const spot =
      spots.get(tag.match_key) ?? (tag.plan_id === planId ? UNPLACED : tag);
    return SPOT_COLUMNS.every(column => spot[column] === tag[column])
      ? []
      : [Object.assign(tag, spot, { revision: tag.revision + 1 })];
  });
  await transaction.updateRows('tags', [...SPOT_COLUMNS, 'revision'], moved);
  return moved.length > 0;
}
