import * as z from 'zod/mini';
import {
  clientKeyField,
  nameField,
  timeField,
  wholeNumberField,
} from './fields';
import { LIMITS } from './limits';

export const DEFAULT_PLAN_SIZE = { width: 30, height: 40 } as const;

const COORDINATE_HINT = 'Use a number of grid units from -10000 to 10000';
const coordinate = z
  .number(COORDINATE_HINT)
  .check(z.gte(-10_000, COORDINATE_HINT), z.lte(10_000, COORDINATE_HINT));

export const shapeSchema = z.object({
  id: clientKeyField(64),
  kind: z.enum(['WALL', 'ROOM'], 'Use WALL or ROOM'),
  x1: coordinate,
  y1: coordinate,
  x2: coordinate,
  y2: coordinate,
});
export type Shape = z.infer<typeof shapeSchema>;

export const placementSchema = z.object({
  tagId: z.string(),
  x: coordinate,
  y: coordinate,
});
export type Placement = z.infer<typeof placementSchema>;

export const floorPlanSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  width: z.int(),
  height: z.int(),
  shapes: z.array(shapeSchema),
  placements: z.array(placementSchema),
  updatedAt: timeField,
  version: z.int(),
});
export type FloorPlan = z.infer<typeof floorPlanSchema>;

const planName = nameField(LIMITS.planNameLength);
const planSide = z.optional(wholeNumberField(1, LIMITS.planSide));

export const planCreateSchema = z.object({
  name: planName,
  width: planSide,
  height: planSide,
});
export type PlanCreate = z.infer<typeof planCreateSchema>;

const allDiffer = (keys: string[]) => new Set(keys).size === keys.length;

export const planSaveSchema = z.object({
  version: z.int('Send the version of the plan that was edited'),
  name: planName,
  shapes: z
    .array(shapeSchema)
    .check(
      z.refine(
        shapes => allDiffer(shapes.map(shape => shape.id)),
        'Give each shape its own id',
      ),
    ),
  /** Replaces the plan's placements. Left out, they stay as they are. */
  placements: z.optional(
    z
      .array(placementSchema)
      .check(
        z.refine(
          placements => allDiffer(placements.map(({ tagId }) => tagId)),
          'Place each tag once',
        ),
      ),
  ),
});
export type PlanSave = z.infer<typeof planSaveSchema>;
