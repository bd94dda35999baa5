import { composePush } from '@sensor-alert/contract';
import { systemClock } from '../../src/services/push/deadline';
import { createStreamGateway } from '../../src/services/push/streamGateway';
import { memoryDisk } from './memoryDisk';

export function change(seq, id = `e${seq}`) {
  const event = {
    id,
    seq,
    tagId: 'T1',
    status: 'OPEN',
    reason: 'CONTACT',
    occurredAt: new Date().toISOString(),
  };
  return { event, push: composePush('Back door', event, 'ALERT') };
}

export const changes = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, i) => change(first + i));

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The real gateway on sockets whose server side the test plays. Needs fake timers. */
export async function scriptedStream(overrides = {}) {
  const sockets = [];
  const options = {
    accountKey: 'home',
    session: 'session-one',
    clock: systemClock,
    disk: memoryDisk(),
    registry: { register: jest.fn(), unregister: jest.fn() },
    onFrame() {},
    onState: jest.fn(),
    onSessionEnded: jest.fn(),
    openSocket(events) {
      const socket = {
        ...events,
        sent: [],
        send: text => socket.sent.push(JSON.parse(text)),
        close: jest.fn(),
      };
      sockets.push(socket);
      return socket;
    },
    ...overrides,
  };
  const gateway = createStreamGateway(options);
  const stream = {
    ...options,
    gateway,
    sockets,
    /** The event IDs of each batch that was shown. */
    shown: [],
    beforeShow: async () => {},
    state: () => options.onState.mock.lastCall[0],
    sent: type => sockets.at(-1).sent.filter(frame => frame.type === type),
    acks: () => stream.sent('ack').map(({ seq }) => seq),
    async receive(frame) {
      sockets.at(-1).received(JSON.stringify(frame));
      await pass();
    },
    async accept(lastSeq = 0) {
      sockets.at(-1).opened();
      await stream.receive({ type: 'ready', user: {}, lastSeq });
    },
    deliver: (list, more = false) =>
      stream.receive({ type: 'changes', changes: list, tags: [], more }),
    close: (code = 1006) => sockets.at(-1).closed(code),
    /** Returns how long the next attempt took to come. */
    async nextAttempt() {
      const [count, since] = [sockets.length, Date.now()];
      while (sockets.length === count) {
        await jest.advanceTimersToNextTimerAsync();
      }
      return Date.now() - since;
    },
  };
  gateway.onMessage(async messages => {
    await stream.beforeShow();
    stream.shown.push(messages.map(({ id }) => id));
  });
  gateway.start();
  await pass();
  return stream;
}
