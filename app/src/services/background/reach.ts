import { Platform } from 'react-native';

/** When this device can be alerted. */
export function describeReach() {
  switch (Platform.OS) {
    case 'android':
      return 'This phone is alerted even when the app is closed.';
    case 'ios':
      return 'This device is alerted only while the app is open. What happens meanwhile arrives when you next open it.';
    default:
      return 'This browser is alerted only while this tab is open. On a phone, keep it in front.';
  }
}
