import {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native/dist/types/Notification';
import type {
  AndroidChannel,
  NativeAndroidChannel,
} from '@notifee/react-native/dist/types/NotificationAndroid';
import { IOSNotificationSetting } from '@notifee/react-native/dist/types/NotificationIOS';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateIOSNotification from '@notifee/react-native/dist/validators/validateIOSNotification';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';
export * from '@notifee/react-native/dist/types/NotificationIOS';

const ANDROID_TRAY_CAPACITY = 25;

type Listener = (event: Event) => unknown;

const newPhone = () => ({
  /** The argument of each display that reached the tray, oldest first. */
  shown: [] as Notification[],
  /** What is in the tray now. */
  tray: new Map<string, Notification>(),
  channels: new Map<string, NativeAndroidChannel>(),
  permission: AuthorizationStatus.AUTHORIZED,
  /** What the person answers to the permission prompt. */
  answer: AuthorizationStatus.AUTHORIZED,
  iosSound: IOSNotificationSetting.ENABLED,
  isBatteryOptimised: false,
  /** Awaited before each display, to delay or fail it. */
  beforeDisplay: async (_notification: Notification) => {},
  launchedBy: undefined as Notification | undefined,
  listeners: {} as { foreground?: Listener; background?: Listener },
  settingsOpened: [] as string[],
});

/**
 * A phone's tray behind notifee's API. Arguments go through notifee's own
 * validators, and what Android drops without a word is dropped here too.
 */
export const trayDouble = {
  ...newPhone(),
  reset() {
    Object.assign(trayDouble, newPhone());
  },
  tap(
    notification: Notification | undefined,
    app: 'foreground' | 'background',
  ) {
    const event = { type: EventType.PRESS, detail: { notification } };
    return trayDouble.listeners[app]?.(event);
  },
};

const isAndroid = () => Platform.OS === 'android';

const getNotificationSettings = async () => ({
  authorizationStatus: trayDouble.permission,
  ios: { sound: trayDouble.iosSound },
});

export default {
  async createChannels(channels: AndroidChannel[]) {
    for (const channel of channels.map(validateAndroidChannel)) {
      // A channel is fixed once it is made.
      if (isAndroid() && !trayDouble.channels.has(channel.id)) {
        const soundURI = channel.sound && `sound://${channel.sound}`;
        const made = { ...channel, soundURI, blocked: false };
        trayDouble.channels.set(channel.id, made);
      }
    }
  },
  getChannel: async (id: string) => trayDouble.channels.get(id) ?? null,
  async displayNotification(notification: Notification) {
    const id = String(validateNotification(notification).id);
    const { channelId = '' } = validateAndroidNotification(
      notification.android,
    );
    validateIOSNotification(notification.ios);
    await trayDouble.beforeDisplay(notification);
    const { tray, channels, permission } = trayDouble;
    if (!isAndroid() && permission === AuthorizationStatus.DENIED) {
      throw new Error('Notifications are not allowed for this application');
    }
    const isDropped =
      isAndroid() &&
      (permission === AuthorizationStatus.DENIED ||
        channels.get(channelId)?.blocked !== false ||
        tray.size >= ANDROID_TRAY_CAPACITY);
    if (!isDropped) {
      trayDouble.shown.push(notification);
      tray.set(id, notification);
    }
    return id;
  },
  getDisplayedNotifications: async () =>
    [...trayDouble.tray].map(([id, notification]) => ({ id, notification })),
  async cancelDisplayedNotifications(ids: string[]) {
    ids.forEach(id => trayDouble.tray.delete(id));
  },
  getNotificationSettings,
  requestPermission() {
    if (trayDouble.permission === AuthorizationStatus.NOT_DETERMINED) {
      trayDouble.permission = trayDouble.answer;
    }
    return getNotificationSettings();
  },
  isBatteryOptimizationEnabled: async () =>
    isAndroid() && trayDouble.isBatteryOptimised,
  async openBatteryOptimizationSettings() {
    trayDouble.settingsOpened.push('battery');
  },
  async openNotificationSettings(channelId = 'app') {
    trayDouble.settingsOpened.push(channelId);
  },
  getInitialNotification: async () =>
    trayDouble.launchedBy ? { notification: trayDouble.launchedBy } : null,
  onBackgroundEvent(listener: Listener) {
    trayDouble.listeners.background = listener;
  },
  onForegroundEvent(listener: Listener) {
    trayDouble.listeners.foreground = listener;
    return () => delete trayDouble.listeners.foreground;
  },
};
