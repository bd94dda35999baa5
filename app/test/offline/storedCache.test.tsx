import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { writeSecret } from '../../src/services/keychain';
import { selectPlans } from '../../src/store';
import { settledOn } from '../support/home';
import { phone, server, setUpPhoneTests } from '../support/phone';
import cache from './cache-0.1.0.json';

setUpPhoneTests();

// The fixture is what release 0.1.0 left on a phone, a slice per key. Never edit it:
// when the state changes shape, add a migration and a fixture of the new release.
test('a phone’s cache from release 0.1.0 opens, with its unsent edits', async () => {
  const slices = Object.entries(cache).map(([key, slice]) => [
    key,
    JSON.stringify(slice).replace(cache.session.serverUrl, server.url),
  ]);
  await AsyncStorage.setItem(
    'persist:household',
    JSON.stringify(Object.fromEntries(slices)),
  );
  await writeSecret(
    JSON.stringify({
      current: { serverUrl: server.url, token: 'kept' },
      leaving: [],
    }),
  );
  await phone.goOffline();

  await phone.launch();

  await settledOn('Alert');
  for (const text of [
    '2 edits waiting',
    'Open now: Garden door',
    'While alerts were off',
    'Not notified: alerts were off',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(selectPlans(phone.state)).toMatchObject([
    {
      name: 'Ground floor',
      shapes: [{ x2: 8 }],
      placements: [{ tagId: 'T1' }],
    },
  ]);
});

test('a damaged cache ends in Sign in', async () => {
  await AsyncStorage.setItem('persist:household', '{"session": "{');

  await phone.launch();

  await screen.findByRole('button', { name: 'Sign in' });
});
