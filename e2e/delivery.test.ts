import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../server/test/support/waiting';
import {
  notificationsOf,
  openTab,
  see,
  setUpBrowserTests,
  signIn,
  tap,
} from './support/browser';

const { server, newPhone } = setUpBrowserTests();

/** Notes each notification and each sound that really started, in any tab. */
const RECORDER = `
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).then(() => heard(new URL(this.src).pathname));
  };
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = function (...all) {
    return showNotification.apply(this, all).then(() => void heard(all[0]));
  };`;

async function homeIn(mode, options = {}) {
  const account = await server.createAccount();
  const door = await account.fitTag('Back door');
  await account.setMode(mode);
  const page = await newPhone(undefined, options);
  const heard = [];
  await page.context().exposeFunction('heard', what => heard.push(what));
  await page.context().addInitScript(RECORDER);
  await page.reload();
  await signIn(page, account);

  async function untilHeard(...expected) {
    await until(expected.join(), () => heard.length >= expected.length);
    assert.deepEqual(heard, expected);
  }
  return { account, door, page, untilHeard };
}

const ALARM = '/alarm.wav';

test('acceptance 3: in Alert an opening rings the alarm, and the icon turns red', async () => {
  const { door, page, untilHeard } = await homeIn('ALERT');
  await openTab(page, 'Devices');
  await door.open();

  await untilHeard('Back door: OPEN', ALARM);
  const [{ title, silent }] = await notificationsOf(page);
  assert.deepEqual([title, silent], ['Back door: OPEN', false]);
  const icon = page
    .getByRole('button', { name: /Back door/ })
    .getByTestId('status-icon');
  const colour = () =>
    icon.evaluate(disc => getComputedStyle(disc).backgroundColor);
  await until(
    'a red icon',
    async () => (await colour()) === 'rgb(220, 38, 38)',
  );
});

test('acceptance 5: in Silent it shows without sound; only Alert plays the alarm', async () => {
  const { account, door, page, untilHeard } = await homeIn('SILENT');
  await door.open();
  await untilHeard('Back door: OPEN');
  await account.setMode('SAFE');
  await door.close();
  await untilHeard('Back door: OPEN', 'Back door: CLOSED');
  const shown = await notificationsOf(page);
  assert.deepEqual(Object.fromEntries(shown.map(n => [n.title, n.silent])), {
    'Back door: OPEN': true,
    'Back door: CLOSED': false,
  });

  await account.setMode('OFF');
  await door.open();
  await account.setMode('ALERT');
  await tap(page, /Send a test/);
  await untilHeard('Back door: OPEN', 'Back door: CLOSED', 'Test alert', ALARM);
});

test('two tabs ring once, and the one that is left carries on', async () => {
  const { door, page, untilHeard } = await homeIn('ALERT');
  const second = await page.context().newPage();
  const isReady = second
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await second.goto(server.url);
  await isReady;
  await openTab(second, 'Home');

  const rings = [];
  const ring = title => {
    rings.push(title, ALARM);
    return untilHeard(...rings);
  };
  await door.open();
  await ring('Back door: OPEN');
  await tap(page, /Send a test/);
  await ring('Test alert');
  await door.close();
  await ring('Back door: CLOSED');
  await page.close();
  await door.open();
  await ring('Back door: OPEN');
});

test('a browser that was away catches up with one summary', async () => {
  const { door, page, untilHeard } = await homeIn('SAFE');
  await page.goto(`${server.url}/health`);
  for (let i = 0; i < 3; i++) {
    await door.open();
    await door.close();
  }
  await page.goto(server.url);

  await untilHeard('Back door opened (6 changes)');
  const [{ body }] = await notificationsOf(page);
  assert.match(body, /^Back door: opened 3 times \(.+\), closed \(.+\)$/);
});

test('a click on a notification opens its tag', async () => {
  const { door, page, untilHeard } = await homeIn('SAFE');
  await door.open();
  await untilHeard('Back door: OPEN');
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(`registration.getNotifications().then(([notification]) =>
    dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);

  await page.waitForURL(`**/?screen=TagDetail&tagId=${door.id}`);
});

test('with notifications blocked, Home says so and stays live', async () => {
  const { door, page, untilHeard } = await homeIn('ALERT', { permissions: [] });
  await see(page, 'Notifications are blocked');
  await door.open();
  await untilHeard(ALARM);

  await page.context().grantPermissions(['notifications']);
  await openTab(page, 'Home');
  await page
    .getByText('Notifications are blocked')
    .waitFor({ state: 'detached' });
  await door.close();
  await untilHeard(ALARM, 'Back door: CLOSED', ALARM);
});
