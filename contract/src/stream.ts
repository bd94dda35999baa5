import * as z from 'zod/mini';
import type { User } from './accounts';
import type { TagEvent } from './events';
import { SECOND_MS } from './limits';
import { pushRegistrationSchema, type Push } from './pushes';
import type { Tag } from './tags';

export const STREAM_PATH = '/push/stream';

export const STREAM_TIMING = {
  helloWithinMs: 10 * SECOND_MS,
  pingEveryMs: 45 * SECOND_MS,
  deadAfterMs: 100 * SECOND_MS,
  /** How long the server waits for a phone that has stopped reading. */
  drainWithinMs: 10 * SECOND_MS,
} as const;

export const STREAM_CLOSE = {
  sessionEnded: 4401,
  notRegistered: 4404,
} as const;

export const phoneFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    session: z.string(),
    device: pushRegistrationSchema.shape.token,
  }),
  z.object({ type: z.literal('ack'), seq: z.int() }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('pong') }),
]);
export type PhoneFrame = z.infer<typeof phoneFrameSchema>;

export interface Change {
  event: TagEvent;
  push: Push | null;
}

export type ServerFrame =
  /** Owed pushes follow, up to `lastSeq`; what comes after that is live. */
  | { type: 'ready'; user: User; lastSeq: number }
  /** With `more`, the backlog goes on in the next frame, or ends with a ping. */
  | { type: 'changes'; changes: Change[]; tags: Tag[]; more: boolean }
  | { type: 'mode'; user: User }
  | { type: 'stale'; what: 'tags' | 'plans' }
  /** `id` is the same for all links of one phone, such as two browser tabs. */
  | { type: 'test'; push: Push; id: number }
  | { type: 'ping' }
  | { type: 'pong' };
