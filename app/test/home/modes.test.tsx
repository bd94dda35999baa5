import { screen, waitFor } from '@testing-library/react-native';
import { highlightedModes, moveIn, pickMode, settledOn } from '../support/home';
import { phone, server, setUpPhoneTests } from '../support/phone';
import { radio } from '../support/radio';
import { userReceived } from '../../src/store';

setUpPhoneTests();

const MODE_ROUTE = { method: 'PUT', path: '/me/mode' };
const FAILED = 'Could not change the mode';

const modeOnServer = async account =>
  (await account.request('GET', '/me')).alertMode;
const modesSent = () =>
  radio.sent
    .filter(({ url }) => url === '/me/mode')
    .map(({ data }) => JSON.parse(data).alertMode);

test('a tapped mode spins until the server has it', async () => {
  const { account } = await moveIn();
  await settledOn('Safe');
  await server.addFault({ ...MODE_ROUTE, latencyMs: 1500 });

  await pickMode('Silent');
  expect(
    screen.getByRole('radio', { name: /^Silent/, busy: true }),
  ).toContainElement(screen.getByTestId('mode-spinner'));
  expect(phone.state.session.user?.alertMode).toBe('SAFE');

  await settledOn('Silent');
  expect(await modeOnServer(account)).toBe('SILENT');
  expect(screen.queryByTestId('mode-spinner')).toBeNull();
});

test('acceptance 6: a failed mode change reverts and shows a toast', async () => {
  const { account } = await moveIn();
  await account.setMode('ALERT');
  await settledOn('Alert');
  await server.addFault({ ...MODE_ROUTE, status: 500 });

  await pickMode('Safe');

  await screen.findByText(FAILED);
  await settledOn('Alert');
  expect(highlightedModes()).toHaveLength(1);
  expect(await modeOnServer(account)).toBe('ALERT');
});

test('of fast taps the last wins, although the first is slow', async () => {
  const { account } = await moveIn();
  await server.addFault({ ...MODE_ROUTE, latencyMs: 1500, times: 1 });

  for (const label of ['Off', 'Silent', 'Alert']) {
    await pickMode(label);
  }

  await settledOn('Alert');
  expect(modesSent().at(-1)).toBe('ALERT');
  expect(await modeOnServer(account)).toBe('ALERT');
});

test('tapping back to the saved mode undoes a change that is on its way', async () => {
  const { account } = await moveIn();
  await server.addFault({ ...MODE_ROUTE, latencyMs: 800, times: 1 });

  await pickMode('Off');
  await pickMode('Safe');

  await settledOn('Safe');
  expect(modesSent()).toEqual(['OFF', 'SAFE']);
  expect(await modeOnServer(account)).toBe('SAFE');
});

test('a slow answer does not undo what another phone picked after it', async () => {
  const { account } = await moveIn();
  await server.addFault({
    ...MODE_ROUTE,
    applied: true,
    latencyMs: 1500,
    times: 1,
  });

  await pickMode('Silent');
  await waitFor(async () => expect(await modeOnServer(account)).toBe('SILENT'));
  await account.setMode('ALERT');

  await settledOn('Alert');
  expect(phone.state.modeRequest).toBeNull();
});

test('a change that timed out but was applied is shown as made', async () => {
  const { account } = await moveIn();
  // With no stream either, only a second look can tell.
  await server.addFault({ path: '/push', status: 503 });
  await server.dropStreams();
  await server.addFault({ ...MODE_ROUTE, applied: true, latencyMs: 3000 });
  radio.timesOutEarly = ({ url }) => url === '/me/mode';

  await pickMode('Alert');

  await settledOn('Alert');
  expect(await modeOnServer(account)).toBe('ALERT');
  expect(screen.queryByText(FAILED)).toBeNull();
});

test('a change that times out reverts, and the highlight goes on following the server', async () => {
  const { account } = await moveIn();
  await server.addFault({
    ...MODE_ROUTE,
    latencyMs: 3000,
    times: 1,
    status: 500,
  });
  radio.timesOutEarly = ({ url }) => url === '/me/mode';

  await pickMode('Alert');
  await screen.findByText('No connection');
  await settledOn('Safe');

  await account.setMode('ALERT');
  await settledOn('Alert');
});

test('an older copy of the account never replaces a newer one', async () => {
  const { account } = await moveIn();
  const older = await account.setMode('OFF');
  await account.setMode('ALERT');
  await settledOn('Alert');

  phone.dispatch(userReceived(older));

  expect(phone.state.session.user?.alertMode).toBe('ALERT');
});

test('offline, a mode change is refused and not sent later', async () => {
  const { account } = await moveIn();
  await phone.goOffline();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();

  await pickMode('Off');
  await screen.findByText('The mode was not changed.');
  await phone.goOnline();
  await phone.untilLive();

  await settledOn('Safe');
  expect(await modeOnServer(account)).toBe('SAFE');
});

test('Alert says that a muted phone stays quiet', async () => {
  await moveIn();
  expect(screen.queryByText(/muted phone stays quiet/)).toBeNull();
  await pickMode('Alert');
  expect(screen.getByText(/muted phone stays quiet/)).toBeOnTheScreen();
});
