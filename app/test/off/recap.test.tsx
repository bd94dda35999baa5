import { HOUR_MS } from '@sensor-alert/contract';
import { screen, waitFor, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { moveIn, settledOn, spokenEvents } from '../support/home';
import { phone, server, setUpPhoneTests, tap } from '../support/phone';
import { swing } from './swing';

setUpPhoneTests();

const TITLE = 'While alerts were off';

const recapLines = () =>
  screen.queryAllByTestId('recap-line').map(line =>
    within(line)
      .getAllByText(/\w/)
      .map(text => text.props.children)
      .join(': ')
      .replace(/\d+\u00a0s/, 'N s'),
  );

const untilRecapIs = (lines: string[]) =>
  waitFor(() => expect(recapLines()).toEqual(lines));

const listedEventCount = () =>
  screen.UNSAFE_getAllByType(FlatList).at(-1)?.props.data.length;

test('a phone closed throughout gets the recap, open doors first, beyond 200 events', async () => {
  const { account, door, window } = await moveIn();
  const shed = await account.fitTag('Shed');
  await phone.quit();
  await account.setMode('OFF');
  await swing(door, 110);
  await window.open();
  await shed.report({ batteryPct: 5 });
  await account.setMode('ALERT');

  await phone.launch();

  await untilRecapIs([
    'Kitchen window: Opened once, for N s',
    'Back door: Opened 110 times, for N s in all',
    'Shed: Not opened, 1 other change',
  ]);
  const recap = within(screen.getByTestId('recap'));
  expect(recap.getByText('Still open: Kitchen window')).toBeOnTheScreen();
  expect(recap.getByText('Low battery: Shed')).toBeOnTheScreen();
  expect(recap.getByText('See 222 changes')).toBeOnTheScreen();

  await window.close();
  await waitFor(() => expect(screen.queryByText(/^Still open/)).toBeNull());
});

test('if nothing happened, one line says so, until it is dismissed for good', async () => {
  const { account } = await moveIn();
  await account.setMode('OFF', 1);
  await screen.findByText('Nothing happened.');

  await phone.goOffline();
  await phone.restart();
  await tap('Dismiss recap');
  await phone.goOnline();
  await phone.restart();
  await phone.untilLive();

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('several unseen periods add up, and a dismissed one is left out', async () => {
  const { account, door } = await moveIn();
  const offWhile = async (times: number) => {
    await account.setMode('OFF');
    await swing(door, times);
    await account.setMode('SAFE');
  };
  await offWhile(7);
  await untilRecapIs(['Back door: Opened 7 times, for N s in all']);
  await tap('Dismiss recap');

  await phone.quit();
  await offWhile(2);
  await swing(door, 1);
  await offWhile(3);
  await offWhile(0);
  await phone.launch();

  await untilRecapIs(['Back door: Opened 5 times, for N s in all']);
  await tap(/Off 3 times/);
  await waitFor(() =>
    expect(
      screen
        .getAllByText(/ · .*changes$/)
        .map(line => line.props.children.split(' · ')[1]),
    ).toEqual(['No changes', '6 changes', '4 changes', '14 changes']),
  );
});

test('a door that stood open throughout is not "nothing"', async () => {
  const { account, door } = await moveIn();
  await door.open();
  await account.setMode('OFF', 1);

  await untilRecapIs(['Back door: Already open, for N s']);
  expect(screen.getByText('Still open: Back door')).toBeOnTheScreen();
});

test('a new phone is not shown periods that ended before it signed in', async () => {
  const account = await server.createAccount();
  await account.setMode('OFF');
  await account.setMode('SAFE');

  await phone.signIn(account);

  expect(screen.queryByText(TITLE)).toBeNull();
  await tap(/^Off periods/);
  await screen.findByText('Turned off from Kitchen tablet');
});

test('the recap opens that period’s events and no others, 50 at a time', async () => {
  const { account, door, window } = await moveIn();
  await window.open();
  await account.setMode('OFF');
  await swing(door, 35);
  await account.setMode('SAFE');
  await window.close();
  await settledOn('Safe');

  await tap(/While alerts were off/);

  await waitFor(() => expect(listedEventCount()).toBe(50));
  await tap('Show older events');
  await waitFor(() => expect(listedEventCount()).toBe(70));
  expect(screen.queryByText('Show older events')).toBeNull();
  for (const said of spokenEvents()) {
    expect(said).toMatch(/^Back door, .*Not notified: alerts were off$/);
  }
});

test('the running period’s list is live, also for an event reported late', async () => {
  const { account, door, window } = await moveIn();
  await account.setMode('OFF');
  await tap(/History is still being recorded/);
  await screen.findByText('No events in this period');

  await door.open();
  await window.report({
    boot: 'a',
    readings: [{ seq: 1, ageMs: 600_000, contact: 'OPEN' }],
  });

  await waitFor(() => expect(spokenEvents()).toHaveLength(2));
});

test('a period opened offline shows the cached events and says that some may be missing', async () => {
  const { account, door } = await moveIn();
  await account.setMode('OFF');
  await swing(door, 1);
  await account.setMode('SAFE');
  await door.open();
  await screen.findByText(TITLE);
  await phone.goOffline();

  await tap(/While alerts were off/);

  await screen.findByText('Could not load the history');
  expect(spokenEvents()).toHaveLength(2);
  await phone.goOnline();
  await waitFor(() =>
    expect(screen.queryByText('Could not load the history')).toBeNull(),
  );
});

test('a phone whose clock is ahead of the server’s gets its recap', async () => {
  await server.setClockOffset(-HOUR_MS);
  try {
    const { account } = await moveIn();
    await account.setMode('OFF');
    await account.setMode('ALERT');

    await screen.findByText(TITLE);
  } finally {
    await server.setClockOffset(0);
  }
});
