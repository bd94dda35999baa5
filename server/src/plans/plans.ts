import {
  DEFAULT_PLAN_SIZE,
  LIMIT_MESSAGES,
  LIMITS,
  type Placement,
  type PlanCreate,
  type PlanSave,
} from '@sensor-alert/contract';
import { lockAccount } from '../accounts/accountRows';
import { markStale } from '../alerts/phones';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database/database';
import type { PlanRow, SessionRow, TagRow } from '../core/database/tables';
import { Refusal } from '../core/refusal';
import { newId } from '../core/secrets';
import { ownedTags } from '../tags/tagRows';
import { lockOwnedTags, placeTags } from './placements';
import { ownedPlans, readPlan, toFloorPlan } from './planRows';

export async function listPlans({ database }: Context, accountId: string) {
  const plans = await ownedPlans(database.queries, accountId)
    .selectAll()
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  const tags = await ownedTags(database.queries, accountId)
    .selectAll()
    .execute();
  return plans.map(plan => toFloorPlan(plan, tags));
}

export const createPlan = (
  { database, now }: Context,
  session: SessionRow,
  {
    name,
    width = DEFAULT_PLAN_SIZE.width,
    height = DEFAULT_PLAN_SIZE.height,
  }: PlanCreate,
) =>
  database.transact(async transaction => {
    const account = await lockAccount(transaction, session.account_id);
    const owned = await ownedPlans(transaction.queries, account.id)
      .select('id')
      .execute();
    if (owned.length >= LIMITS.plansPerAccount) {
      throw new Refusal('LIMIT_REACHED', LIMIT_MESSAGES.plans);
    }
    const plan: PlanRow = {
      id: newId(),
      owner_id: account.id,
      name,
      width,
      height,
      shapes: '[]',
      created_at: now(),
      updated_at: now(),
      version: 1,
    };
    await transaction.insertRows('plans', [plan]);
    await markStale(transaction, account, 'plans', session);
    return toFloorPlan(plan, []);
  });

/** Changes a plan and its placements together, and tells the other phones. */
const changePlan = (
  { database }: Context,
  session: SessionRow,
  id: string,
  placements: Placement[] | undefined,
  change: (
    transaction: Transaction,
    plan: PlanRow,
    tags: TagRow[],
  ) => Promise<PlanRow>,
) =>
  database.transact(async transaction => {
    const tags = await lockOwnedTags(transaction, session.account_id);
    const account = await lockAccount(transaction, session.account_id);
    const stored = await readPlan(transaction.queries, account.id, id);
    const changed = await change(transaction, stored, tags);
    if (placements && (await placeTags(transaction, tags, id, placements))) {
      await markStale(transaction, account, 'tags', session);
    }
    await markStale(transaction, account, 'plans', session);
    return toFloorPlan(changed, tags);
  });

export function savePlan(
  context: Context,
  session: SessionRow,
  id: string,
  { version, name, shapes, placements }: PlanSave,
) {
  if (shapes.length > LIMITS.shapesPerPlan) {
    throw new Refusal('LIMIT_REACHED', LIMIT_MESSAGES.shapes);
  }
  return changePlan(
    context,
    session,
    id,
    placements,
    ({ queries }, plan, tags) => {
      if (plan.version !== version) {
        const message = 'This floor plan was changed on another phone';
        throw new Refusal('PLAN_CONFLICT', message, {
          plan: toFloorPlan(plan, tags),
        });
      }
      return queries
        .updateTable('plans')
        .set({
          name,
          shapes: JSON.stringify(shapes),
          updated_at: context.now(),
          version: version + 1,
        })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
    },
  );
}

export const deletePlan = (context: Context, session: SessionRow, id: string) =>
  changePlan(context, session, id, [], async ({ queries }, plan) => {
    await queries.deleteFrom('plans').where('id', '=', id).execute();
    return plan;
  });
