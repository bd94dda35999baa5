import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { writeSecret } from '../../src/services/keychain';
import { selectPlans } from '../../src/store';
import { moveIn, settledOn } from '../support/home';
import { phone, server, setUpPhoneTests } from '../support/phone';
import cache from './cache-0.1.0.json';

setUpPhoneTests();

// The fixture is the state that release 0.1.0 stored. Never edit it: when the
// state changes shape, add a migration and a fixture of the new release.
const slices = () =>
  Object.entries(cache).map(([name, slice]) => [
    name,
    JSON.stringify(slice).replace(cache.session.serverUrl, server.url),
  ]);

/** The keys under which each release stored that state. */
const LAYOUTS = {
  '0.1.0': () => ({
    'persist:household': JSON.stringify(Object.fromEntries(slices())),
  }),
  '0.2.0': () =>
    Object.fromEntries(
      slices().map(([name, text]) => [`household ${name}`, text]),
    ),
};

async function expectAllOfTheFixture() {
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
}

test.each(Object.keys(LAYOUTS))(
  'a phone’s cache from release %s opens with its unsent edits, and again after a restart',
  async release => {
    await AsyncStorage.setMany(LAYOUTS[release]());
    await writeSecret(
      JSON.stringify({
        current: { serverUrl: server.url, token: 'kept' },
        leaving: [],
      }),
    );
    await phone.goOffline();

    await phone.launch();
    await expectAllOfTheFixture();

    await phone.restart();
    await expectAllOfTheFixture();
    expect(await AsyncStorage.getItem('persist:household')).toBeNull();
  },
);

test.each(['persist:household', 'household session'])(
  'a damaged %s ends in Sign in, and the next session is kept',
  async key => {
    await AsyncStorage.setItem(key, '{"session": "{');

    await phone.launch();
    await screen.findByRole('button', { name: 'Sign in' });

    await moveIn();
    await phone.restart();
    await settledOn('Safe');
  },
);
