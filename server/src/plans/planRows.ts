import type { FloorPlan, Shape } from '@sensor-alert/contract';
import type { Queries } from '../core/database/engine';
import type { PlanRow, TagRow } from '../core/database/tables';
import { Refusal } from '../core/refusal';
import { isoTime } from '../core/time';

export function toFloorPlan(plan: PlanRow, tags: TagRow[]): FloorPlan {
  return {
    id: plan.id,
    ownerId: plan.owner_id,
    name: plan.name,
    width: plan.width,
    height: plan.height,
    shapes: JSON.parse(plan.shapes) as Shape[],
    placements: tags
      .filter(tag => tag.plan_id === plan.id)
      .map(tag => ({ tagId: tag.id, x: tag.plan_x ?? 0, y: tag.plan_y ?? 0 }))
      .sort((a, b) => a.tagId.localeCompare(b.tagId)),
    updatedAt: isoTime(plan.updated_at),
    version: plan.version,
  };
}

export const ownedPlans = (queries: Queries, accountId: string) =>
  queries.selectFrom('plans').where('owner_id', '=', accountId);

export async function readPlan(
  queries: Queries,
  accountId: string,
  id: string,
) {
  const plan = await ownedPlans(queries, accountId)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!plan) {
    throw new Refusal('NOT_FOUND', 'Floor plan not found');
  }
  return plan;
}
