import WebSocket from 'ws';
import { createNotifier } from '../../app/src/services/notifications/notifier';
import { systemClock } from '../../app/src/services/push/deadline';
import { createStreamGateway } from '../../app/src/services/push/streamGateway';
import { streamSocketTo } from '../../app/src/services/push/streamSocket';
import { memoryDisk } from '../../app/test/delivery/memoryDisk';
import { badNetworkTo } from './badNetwork';

globalThis.WebSocket = WebSocket;

/** So that a dead link is noticed in 2.5 s, not 100. */
const SPEED = 40;
const fastClock = {
  now: () => Date.now() * SPEED,
  setTimer: (callback, ms) => systemClock.setTimer(callback, ms / SPEED),
};

/** The app's gateway and notifier behind a bad network, with a tray that keeps a record. */
export async function faultPhone(session) {
  const network = await badNetworkTo(session.server.url);
  const disk = memoryDisk();
  let gateway, batch;
  let mode = 'OFF';
  let isTrayFailing = false;

  const phone = {
    state: 'connecting',
    /** Each push that reached the tray, alone or in a summary. */
    shown: [],
    suffer(fault) {
      if (fault === 'appRestart') {
        gateway.stop();
        gateway = launch();
      } else if (fault === 'trayFailure') {
        isTrayFailing = true;
      } else {
        network.inflict(fault);
      }
    },
    stop() {
      gateway.stop();
      network.close();
    },
  };

  const notifier = createNotifier(
    {
      prepare: () => new Promise(resolve => setTimeout(resolve, 2)),
      list: async () => [],
      remove: async () => {},
      async show({ id, title, mode: loudness }) {
        if (isTrayFailing) {
          isTrayFailing = false;
          throw new Error('The tray is busy');
        }
        const [, summed] = /(\d+) changes/.exec(title) ?? [];
        for (const push of summed ? batch.slice(-summed) : [{ id }]) {
          phone.shown.push({ id: push.id, loudness, modeThen: mode });
        }
      },
    },
    () => mode,
  );

  function launch() {
    const launched = createStreamGateway({
      accountKey: session.email,
      session: session.token,
      openSocket: streamSocketTo(network.url),
      clock: fastClock,
      disk,
      registry: {
        register: token =>
          session.ok('POST', '/push/devices', { token, platform: 'android' }),
      },
      onFrame: frame => (mode = frame.user?.alertMode ?? mode),
      onState: state => (phone.state = state),
      onSessionEnded: () => (phone.state = 'signed out'),
    });
    launched.onMessage(messages => notifier.showPushes((batch = messages)));
    launched.start();
    return launched;
  }

  gateway = launch();
  return phone;
}
