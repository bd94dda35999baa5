import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import * as photos from '../../src/components/tags/useTagPhoto';
import { signIn } from '../../src/store';
import { palettes } from '../../src/theme';
import { openTab, phone, server, setUpPhoneTests } from '../support/phone';
import { fitTags, HIDDEN_TOO, rowOf } from './tagScreens';

setUpPhoneTests();
afterEach(() => jest.restoreAllMocks());

async function onDevices(account) {
  await phone.signIn(account);
  await openTab('Devices');
}

const pullToRefresh = () =>
  act(() =>
    screen.getByTestId('tag-list').props.refreshControl.props.onRefresh(),
  );

test('each status has its colour and its words, and follows the tag', async () => {
  const account = await server.createAccount();
  const door = await account.fitTag('Door');
  const window = await account.fitTag('Window');
  await account.fitTag('Shed');
  await account.fitTag('Gate', { offlineAfterSeconds: 1 });
  const { id } = await server.provisionTag();
  await account.request('POST', '/tags/claim', { id, name: 'Loft' });
  await onDevices(account);
  await door.open();
  await window.report({ contact: 'OPEN', batteryPct: 14 });

  for (const [name, status] of [
    [/^Door, Open, since .*\d\d:\d\d/, 'OPEN'],
    [/^Shed, Closed, since/, 'CLOSED'],
    [/^Window, Low battery, open, since/, 'LOW_BATTERY'],
    [/^Gate, Offline \(was closed\), since/, 'OFFLINE'],
    [/^Loft, Unknown, until it reports/, 'UNKNOWN'],
  ]) {
    const row = await screen.findByRole('button', { name });
    expect(within(row).getByTestId('status-icon', HIDDEN_TOO)).toHaveStyle({
      backgroundColor: palettes.light.status[status].mark,
    });
  }
});

test('tags are listed by name, in any case, with 2 before 10', async () => {
  const account = await server.createAccount();
  for (const name of ['Window 10', 'Back door', 'Window 2', 'attic']) {
    await account.fitTag(name);
  }
  await onDevices(account);

  const rows = await screen.findAllByRole('button', {
    name: /, Closed, since/,
  });

  expect(rows.map(row => row.props.accessibilityLabel.split(',')[0])).toEqual([
    'attic',
    'Back door',
    'Window 2',
    'Window 10',
  ]);
});

test('a sensor type reads well, also one that the app does not know', async () => {
  const labels = {
    DOOR_WINDOW_CONTACT: 'Door/window contact',
    GARAGE_TILT: 'Garage door tilt',
    GATE_CONTACT: 'Gate contact',
    MAILBOX_FLAP: 'Mailbox flap',
    _: 'Sensor',
  };
  const account = await server.createAccount();
  for (const sensorType of Object.keys(labels)) {
    await account.fitTag(sensorType, { sensorType });
  }
  await onDevices(account);

  for (const [name, label] of Object.entries(labels)) {
    expect(within(await rowOf(name)).getByText(label)).toBeVisible();
  }
});

test('pulling down fetches the tags, and says so if it cannot', async () => {
  const account = await server.createAccount();
  const door = await account.fitTag('Back door');
  await onDevices(account);
  await door.report({ batteryPct: 61 });
  await pullToRefresh();
  expect(phone.state.tags.items).toMatchObject([{ batteryPct: 61 }]);

  await phone.goOffline();
  await pullToRefresh();
  await screen.findByText('Could not refresh');
  expect(await rowOf('Back door')).toBeVisible();
});

test('a list that failed to load does not pass for an empty one', async () => {
  const account = await server.createAccount();
  await account.fitTag('Back door');
  await server.addFault({ method: 'GET', path: '/tags', status: 500 });
  await phone.launch();
  await act(() => phone.dispatch(signIn(account)));
  await openTab('Devices');
  await screen.findByText('Could not load your tags');
  expect(screen.queryByText('No tags yet')).toBeNull();

  const retry = screen.getByRole('button', { name: 'Try again' });
  await server.clearFaults();
  fireEvent.press(retry);
  await rowOf('Back door');
});

test('one event re-renders one row of a 50-tag list', async () => {
  // Each render of a row calls this hook once.
  const renders = jest.spyOn(photos, 'useTagPhoto');
  const renderedIds = () => new Set(renders.mock.calls.map(([id]) => id));
  const account = await server.createAccount();
  const tags = await fitTags(account, 50);
  await onDevices(account);
  const list = screen.getByTestId('tag-list');
  fireEvent(list, 'layout', {
    nativeEvent: { layout: { width: 390, height: 5000 } },
  });
  fireEvent(list, 'contentSizeChange', 390, 5000);
  await waitFor(() => expect(renderedIds().size).toBe(50));

  renders.mockClear();
  await tags[7].open();
  await screen.findByRole('button', { name: /^Window 7, Open/ });
  await pullToRefresh();
  expect([...renderedIds()]).toEqual([tags[7].id]);
});
