import type { EventReason, Push } from '@sensor-alert/contract';

export interface PushMessage extends Push {
  /** The same for each copy of one push, live or replayed. */
  id: string;
  /** Null where no tag is behind the push, as for a test alert. */
  tagId: string | null;
  reason: EventReason;
  occurredAt: string;
}

/**
 * Gets the pushes that arrived together, oldest first. They count as shown
 * once it resolves; if it rejects, they are delivered again.
 */
export type PushHandler = (messages: PushMessage[]) => Promise<void>;

export interface PushGateway {
  register(): Promise<string>;
  unregister(token: string): Promise<void>;
  /** Sets the one handler. */
  onMessage(handler: PushHandler): void;
}
