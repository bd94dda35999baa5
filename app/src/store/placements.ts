import type { FloorPlan, Placement } from '@sensor-alert/contract';

/** Returns the same object when no placement goes. */
export function withoutTags<Plan extends { placements: Placement[] }>(
  plan: Plan,
  isGone: (tagId: string) => boolean,
): Plan {
  const placements = plan.placements.filter(({ tagId }) => !isGone(tagId));
  return placements.length < plan.placements.length
    ? { ...plan, placements }
    : plan;
}

/** Replaces one plan. A tag is on one plan at most, so the others give up its tags. */
export function withPlanInPlace(plans: FloorPlan[], changed: FloorPlan) {
  const taken = new Set(changed.placements.map(({ tagId }) => tagId));
  return plans.map(plan =>
    plan.id === changed.id
      ? changed
      : withoutTags(plan, tagId => taken.has(tagId)),
  );
}
