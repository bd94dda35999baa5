import type { Change } from '@sensor-alert/contract';
import type { PushHandler, PushMessage } from './PushGateway';
import type { Connection } from './streamLink';

function messagesOf({ event, push }: Change): PushMessage[] {
  const { id, tagId, reason, occurredAt } = event;
  return push ? [{ ...push, id, tagId, reason, occurredAt }] : [];
}

/** The changes of one connection: shown in order, and acknowledged only then. */
export function createPushInbox(connection: Connection, show: PushHandler) {
  /** A backlog whose last frame is still to come. */
  let arriving: Change[] = [];
  let waiting: Change[] = [];
  let isBusy = false;

  async function drain() {
    isBusy = true;
    for (let last = waiting.at(-1); last; last = waiting.at(-1)) {
      const messages = waiting.flatMap(messagesOf);
      waiting = [];
      if (messages.length > 0) {
        await show(messages);
      }
      connection.send({ type: 'ack', seq: last.event.seq });
    }
    isBusy = false;
  }

  return {
    add(changes: Change[], more: boolean) {
      arriving.push(...changes);
      if (more) {
        return;
      }
      waiting = waiting.concat(arriving);
      arriving = [];
      if (!isBusy) {
        // After a failure the inbox stays busy for good, so that nothing later
        // is acknowledged. The next connection is sent all of it again.
        drain().catch(connection.drop);
      }
    },
    /** Off withdraws what has not been shown yet. */
    withdraw() {
      arriving = [];
      waiting = [];
    },
  };
}
