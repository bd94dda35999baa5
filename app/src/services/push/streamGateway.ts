import type { ServerFrame } from '@sensor-alert/contract';
import type { Clock } from './deadline';
import type { PushGateway, PushHandler } from './PushGateway';
import { createPushInbox } from './pushInbox';
import type { PushStorage } from './PushStorage';
import { makePushToken } from './pushToken';
import { showingOnce } from './shownCursor';
import {
  createStreamLink,
  type Connection,
  type StreamState,
} from './streamLink';
import type { OpenSocket } from './streamSocket';
import { showTestOnce } from './testPush';

export interface StreamGatewayOptions {
  /** Tells this account on this server from any other. */
  accountKey: string;
  session: string;
  openSocket: OpenSocket;
  clock: Clock;
  disk: PushStorage;
  registry: {
    register(token: string): Promise<unknown>;
    unregister(token: string): Promise<unknown>;
  };
  /** Gets each frame before its pushes are shown. */
  onFrame(frame: ServerFrame): void;
  onState(state: StreamState): void;
  onSessionEnded(): void;
}

export type StreamGateway = PushGateway & ReturnType<typeof createStreamLink>;

/** The gateway of one session, on the server's stream. Set its handler, then `start` it. */
export function createStreamGateway(
  options: StreamGatewayOptions,
): StreamGateway {
  const { accountKey, session, disk, registry } = options;
  let handler: PushHandler = () => Promise.reject(new Error('No push handler'));
  const show = showingOnce(disk, `push-cursor ${accountKey}`, messages =>
    handler(messages),
  );
  let inbox: ReturnType<typeof createPushInbox> | undefined;
  let token: string | undefined;
  let isRegistered = false;

  // A registration belongs to one session, so restarts and tabs share the token
  // only within it. The tail tells sessions apart without putting one on disk.
  const tokenPrefix = `${session.slice(-4)}.`;
  const loadToken = () =>
    disk.exclusively(async () => {
      const saved = await disk.read('push-token').catch(() => null);
      if (saved?.startsWith(tokenPrefix)) {
        return saved;
      }
      const made = tokenPrefix + makePushToken();
      await disk.write('push-token', made).catch(() => {});
      return made;
    });

  async function register() {
    token ??= await loadToken();
    if (!isRegistered) {
      await registry.register(token);
      isRegistered = true;
    }
    return token;
  }

  function onFrame(frame: ServerFrame, connection: Connection) {
    options.onFrame(frame);
    if (frame.type === 'ready') {
      inbox = createPushInbox(connection, show);
    } else if (frame.type === 'changes') {
      inbox?.add(frame.changes, frame.more);
    } else if (frame.type === 'mode' && frame.user.alertMode === 'OFF') {
      inbox?.withdraw();
    } else if (frame.type === 'ping') {
      // It also closes a backlog whose last frame turned out to be empty.
      inbox?.add([], false);
    } else if (frame.type === 'test') {
      showTestOnce(disk, frame, handler).catch(connection.drop);
    }
  }

  const link = createStreamLink({
    ...options,
    credentials: async () => ({ session, device: await register() }),
    onFrame,
    onNotRegistered: () => (isRegistered = false),
  });

  return {
    ...link,
    register,
    async unregister(registered) {
      link.stop();
      isRegistered = false;
      await registry.unregister(registered);
    },
    onMessage(next) {
      handler = next;
    },
  };
}
