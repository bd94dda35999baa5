import * as z from 'zod/mini';
import { idField, timeField, wholeNumberField } from './fields';
import { LIMITS } from './limits';
import { alertModeSchema } from './modes';
import { tagStatusSchema } from './status';

export const eventReasonSchema = z.enum([
  'CONTACT',
  'ONLINE',
  'OFFLINE',
  'BATTERY',
]);
export type EventReason = z.infer<typeof eventReasonSchema>;

export const tagEventSchema = z.object({
  id: z.string(),
  tagId: z.string(),
  status: tagStatusSchema,
  occurredAt: timeField,
  /** Rises per account, in commit order. */
  seq: z.int(),
  reason: eventReasonSchema,
  /** The account's mode when the event was recorded. */
  alertMode: alertModeSchema,
});
export type TagEvent = z.infer<typeof tagEventSchema>;

export const eventPageSchema = z.object({
  events: z.array(tagEventSchema),
  nextCursor: z.nullable(z.string()),
});
export type EventPage = z.infer<typeof eventPageSchema>;

/** `?since=&cursor=` means the same as leaving both out. */
const queryParameter = <Schema extends z.ZodMiniType>(
  schema: Schema,
  read: (text: string) => unknown = text => text,
) =>
  z.optional(
    z.pipe(
      z.transform(text => (text === '' ? undefined : read(String(text)))),
      z.optional(schema),
    ),
  );

export const tagHistoryQuerySchema = z.object({
  since: queryParameter(
    z.iso.datetime({
      offset: true,
      error: 'Use an ISO 8601 time, like 2027-01-31T18:00:00Z',
    }),
  ),
  limit: queryParameter(wholeNumberField(1, LIMITS.maxPageSize), Number),
  cursor: queryParameter(
    z
      .string()
      .check(
        z.regex(/^\d{1,15}-\d{1,15}$/, 'Use the nextCursor of the last page'),
      ),
  ),
});

export const historyQuerySchema = z.extend(tagHistoryQuerySchema, {
  offPeriod: queryParameter(idField),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
