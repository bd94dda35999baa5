import {
  AndroidImportance,
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { trayDouble } from '../support/notifeeDouble';
import { phone, tap } from '../support/phone';
import { returnToApp, setUpDeliveryTests, signedInHome } from './phoneTray';

setUpDeliveryTests();

const BLOCKED = 'Notifications are blocked';

const untilOnlyBanner = async (title?) => {
  await waitFor(() =>
    expect(
      screen
        .queryAllByText(
          /blocked$|is muted|^No link|^Battery optimisation|not on yet$/,
        )
        .map(text => text.props.children),
    ).toEqual(title ? [title] : []),
  );
};

async function changeInSettings(change) {
  change();
  await returnToApp();
}

test('one banner, the most serious first, each with its remedy', async () => {
  await signedInHome('ALERT');
  await screen.findByText('This phone is alerted even when the app is closed.');
  await untilOnlyBanner();
  const channel = trayDouble.channels.get('alerts');

  await phone.goOffline();
  await changeInSettings(() => {
    trayDouble.permission = AuthorizationStatus.DENIED;
    trayDouble.isBatteryOptimised = true;
    Object.assign(channel, {
      blocked: true,
      importance: AndroidImportance.LOW,
    });
  });
  await untilOnlyBanner(BLOCKED);
  await tap('Open settings');

  await changeInSettings(
    () => (trayDouble.permission = AuthorizationStatus.AUTHORIZED),
  );
  await untilOnlyBanner('Alert mode’s notifications are blocked');
  await tap('Open settings');

  await changeInSettings(() => (channel.blocked = false));
  await untilOnlyBanner('Alert mode is muted on this phone');

  await changeInSettings(() => (channel.importance = AndroidImportance.HIGH));
  await untilOnlyBanner('No link to the server');

  await phone.goOnline();
  await untilOnlyBanner('Battery optimisation may delay alerts');
  await tap('Open settings');

  await changeInSettings(() => (trayDouble.isBatteryOptimised = false));
  await untilOnlyBanner();
  expect(trayDouble.settingsOpened).toEqual(['app', 'alerts', 'battery']);
});

test('only the current mode’s channel counts, and Silent needs no sound', async () => {
  const { account } = await signedInHome('SAFE');
  await changeInSettings(
    () => delete trayDouble.channels.get('normal').soundURI,
  );
  await untilOnlyBanner('Safe mode is muted on this phone');

  await account.setMode('SILENT');
  await untilOnlyBanner();
});

test('iOS asks for the permission on Home, and a refusal leads to Settings', async () => {
  Platform.OS = 'ios';
  trayDouble.permission = AuthorizationStatus.NOT_DETERMINED;
  trayDouble.answer = AuthorizationStatus.DENIED;
  await signedInHome('ALERT');
  await screen.findByText(/alerted only while the app is open/);
  await untilOnlyBanner(BLOCKED);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await changeInSettings(() => {
    trayDouble.permission = AuthorizationStatus.AUTHORIZED;
    trayDouble.iosSound = IOSNotificationSetting.DISABLED;
  });
  await untilOnlyBanner('Alert mode is muted on this phone');
});
