import notifee, {
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {
  MODE_DELIVERY,
  pushingModeSchema,
  type PushingMode,
} from '@sensor-alert/contract';
import { Linking, Platform } from 'react-native';
import type { DeviceTray, Notice, TrayEntry, TrayObstacle } from './Tray';

const MODE_STYLE = {
  ALERT: {
    name: 'Alert mode',
    importance: AndroidImportance.HIGH,
    iosSound: 'alarm.wav',
    interruptionLevel: 'timeSensitive',
  },
  SAFE: {
    name: 'Safe mode',
    importance: AndroidImportance.DEFAULT,
    iosSound: 'default',
    interruptionLevel: 'active',
  },
  SILENT: {
    name: 'Silent mode',
    importance: AndroidImportance.LOW,
    iosSound: null,
    interruptionLevel: 'passive',
  },
} as const;

function channelFor(mode: PushingMode): AndroidChannel {
  const { channel, sound } = MODE_DELIVERY[mode];
  const { name, importance } = MODE_STYLE[mode];
  // notifee rejects a key that is there but undefined, and vibrates by default.
  const noise = sound ? { sound } : { vibration: false };
  return { id: channel, name, importance, ...noise };
}

/** notifee reads Android's text as HTML, and a tag may be named "<b>". */
const asTrayText = (text: string) =>
  Platform.OS === 'android'
    ? text
        .replace(/[&<>]/g, c => `&#${c.charCodeAt(0)};`)
        .replace(/\n/g, '<br>')
    : text;

function notificationFor(notice: Notice): Notification {
  const { id, mode, at, topic, tagId, isVital } = notice;
  const { channel, sound } = MODE_DELIVERY[mode];
  const { importance, iosSound, interruptionLevel } = MODE_STYLE[mode];
  const body = asTrayText(notice.body);
  return {
    id,
    title: asTrayText(notice.title),
    body,
    data: {
      entry: JSON.stringify({ id, at, topic, isVital } satisfies TrayEntry),
      tagId: tagId ?? '',
    },
    android: {
      channelId: channel,
      // Android 7 has no channels and takes these from the notification.
      // notifee's own `defaults` would give Silent the system's sound there.
      defaults: [AndroidDefaults.LIGHTS],
      importance,
      ...(sound && { sound }),
      smallIcon: 'ic_notification',
      timestamp: at,
      showTimestamp: true,
      // A repeat after a crash replaces the first copy without a second sound.
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: {
      ...(iosSound && { sound: iosSound }),
      interruptionLevel,
      foregroundPresentationOptions: {
        banner: true,
        list: true,
        badge: false,
        sound: iosSound !== null,
      },
    },
  };
}

const prepare = () =>
  notifee.createChannels(pushingModeSchema.options.map(channelFor));

async function findObstacle(mode: PushingMode): Promise<TrayObstacle | null> {
  const { authorizationStatus, ios } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'notAsked';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return 'blocked';
  }
  const channel = await notifee.getChannel(MODE_DELIVERY[mode].channel);
  if (channel?.blocked) {
    return 'channelBlocked';
  }
  // `sound` is left out for the system's own sounds, but `soundURI` is not.
  const isMuted = channel
    ? !channel.soundURI ||
      Number(channel.importance) < AndroidImportance.DEFAULT
    : ios.sound === IOSNotificationSetting.DISABLED;
  if (isMuted && MODE_DELIVERY[mode].sound) {
    return 'channelMuted';
  }
  const isOptimised = await notifee.isBatteryOptimizationEnabled();
  return isOptimised ? 'batteryOptimised' : null;
}

export const deviceTray: DeviceTray = {
  prepare,
  async show(notice) {
    await notifee
      .displayNotification(notificationFor(notice))
      .catch(async error => {
        // iOS refuses while notifications are blocked, which no retry mends.
        if ((await findObstacle(notice.mode)) !== 'blocked') {
          throw error;
        }
      });
  },
  list: async () =>
    (await notifee.getDisplayedNotifications()).flatMap(({ notification }) => {
      const entry = notification.data?.entry;
      return typeof entry === 'string' ? [JSON.parse(entry) as TrayEntry] : [];
    }),
  remove: ids => notifee.cancelDisplayedNotifications(ids),
  async askPermission() {
    await notifee.requestPermission();
  },
  findObstacle,
  // A phone's settings change only while the app is away.
  watchObstacles: () => () => {},
  openSettings(obstacle, mode) {
    if (Platform.OS === 'ios') {
      return Linking.openSettings();
    }
    return obstacle === 'batteryOptimised'
      ? notifee.openBatteryOptimizationSettings()
      : notifee.openNotificationSettings(
          obstacle === 'blocked' ? undefined : MODE_DELIVERY[mode].channel,
        );
  },
  watchTaps(onTap) {
    const open = (notification?: Notification) => {
      const tagId = notification?.data?.tagId;
      if (tagId) {
        onTap(String(tagId));
      }
    };
    const onEvent = async ({ type, detail }: Event) => {
      if (type === EventType.PRESS) {
        open(detail.notification);
      }
    };
    void notifee.getInitialNotification().then(tap => open(tap?.notification));
    notifee.onBackgroundEvent(onEvent);
    return notifee.onForegroundEvent(onEvent);
  },
};
