import { Platform } from 'react-native';
import { deviceTray } from '../../src/services/notifications/deviceTray';
import { createNotifier } from '../../src/services/notifications/notifier';
import { createLocalGateway } from '../../src/services/push/localGateway';
import { trayDouble } from '../support/notifeeDouble';

const EVENTS = [
  ['CONTACT', 'OPEN', 'OPEN', 'Opened'],
  ['CONTACT', 'CLOSED', 'CLOSED', 'Closed'],
  ['ONLINE', 'OPEN', 'OPEN', 'Back online, still open'],
  ['ONLINE', 'CLOSED', 'CLOSED', 'Back online, still closed'],
  ['ONLINE', 'UNKNOWN', 'UNKNOWN', 'Back online'],
  ['OFFLINE', 'OFFLINE', 'OFFLINE', 'Stopped reporting'],
  ['BATTERY', 'LOW_BATTERY', 'LOW BATTERY', 'Battery is running out'],
  ['BATTERY', 'OPEN', 'OPEN', 'Battery is fine again, still open'],
  ['BATTERY', 'CLOSED', 'CLOSED', 'Battery is fine again, still closed'],
  ['BATTERY', 'UNKNOWN', 'UNKNOWN', 'Battery is fine again'],
];

const [LOW, DEFAULT, HIGH] = [2, 3, 4];
const LIGHTS_ONLY = [4];

const LOUDNESS = {
  android: {
    ALERT: ['alerts', HIGH, 'alarm', true],
    SAFE: ['normal', DEFAULT, 'default', true],
    SILENT: ['silent', LOW, undefined, false],
  },
  ios: {
    ALERT: ['timeSensitive', 'alarm.wav', true],
    SAFE: ['active', 'default', true],
    SILENT: ['passive', undefined, false],
  },
};

const loudnessOf = {
  android({ android }) {
    const { id, importance, sound, vibration } = trayDouble.channels.get(
      android.channelId,
    );
    // Android 7 reads these in place of the channel.
    expect(android.importance).toBe(importance);
    expect(android.sound).toBe(sound);
    expect(android.defaults).toEqual(LIGHTS_ONLY);
    expect(android.vibrationPattern).toBeUndefined();
    return [id, importance, sound, vibration];
  },
  ios({ ios }) {
    const { banner, list, sound } = ios.foregroundPresentationOptions;
    expect([banner, list]).toEqual([true, true]);
    return [ios.interruptionLevel, ios.sound, sound];
  },
};

async function phoneIn(mode) {
  const gateway = createLocalGateway(() => mode);
  gateway.onMessage(createNotifier(deviceTray, () => mode).showPushes);
  return { ...gateway, token: await gateway.register() };
}

describe.each(['android', 'ios'])('%s', os => {
  beforeEach(() => {
    Platform.OS = os;
    trayDouble.reset();
  });

  describe.each(Object.keys(LOUDNESS[os]))('%s', mode => {
    test.each(EVENTS)('%s %s', async (reason, status, word, body) => {
      const phone = await phoneIn(mode);
      await phone.fire({ tagName: 'Back door', status, reason });

      expect(trayDouble.shown).toMatchObject([
        { title: `Back door: ${word}`, body },
      ]);
      expect(loudnessOf[os](trayDouble.shown[0])).toEqual(LOUDNESS[os][mode]);
    });
  });

  test.each(EVENTS)('OFF %s %s', async (reason, status) => {
    await (await phoneIn('OFF')).fire({ tagName: 'Back door', status, reason });

    expect(trayDouble.shown).toEqual([]);
  });

  test('the local gateway needs only a name and a status, and a registration', async () => {
    const phone = await phoneIn('SAFE');
    await phone.fire({ tagName: 'Back door', status: 'OFFLINE' });
    await phone.unregister(phone.token);
    await phone.fire({ tagName: 'Back door', status: 'OPEN' });

    expect(trayDouble.shown).toMatchObject([{ body: 'Stopped reporting' }]);
  });

  test('a tag’s name stays text', async () => {
    const phone = await phoneIn('SAFE');
    await phone.fire({ tagName: '<b>Tom & Jo', status: 'OPEN' });

    expect(trayDouble.shown[0].title).toBe(
      os === 'ios' ? '<b>Tom & Jo: OPEN' : '&#60;b&#62;Tom &#38; Jo: OPEN',
    );
  });
});
