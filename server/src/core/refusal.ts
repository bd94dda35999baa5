import type { FloorPlan, ProblemCode } from '@sensor-alert/contract';

/** A request that is turned down for a reason that the caller is told. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
    readonly details: { plan?: FloorPlan; retryAfterMs?: number } = {},
  ) {
    super(message);
  }
}
