import type { TrayObstacle } from '../../services/notifications/Tray';
import type { GlyphName } from '../../theme';

type DeliveryProblem = TrayObstacle | 'noLink';

interface Wording {
  icon: GlyphName;
  title: string;
  /** What is lost, and the remedy. */
  detail: string;
  /** Alerts still show. */
  isPartial?: true;
}

export const wordingsFor = (
  modeLabel: string,
): Record<DeliveryProblem, Wording> => ({
  unsupported: {
    icon: 'notifications-off',
    title: 'This browser has no notifications',
    detail: 'Use another browser or the phone app to be alerted.',
  },
  notAsked: {
    icon: 'notifications-off',
    title: 'Notifications are not on yet',
    detail: 'Alerts cannot show on this device until you allow them.',
  },
  blocked: {
    icon: 'notifications-off',
    title: 'Notifications are blocked',
    detail: 'Alerts cannot show on this device until you allow them.',
  },
  channelBlocked: {
    icon: 'notifications-off',
    title: `${modeLabel} mode’s notifications are blocked`,
    detail: 'Turn them back on in this phone’s settings.',
  },
  channelMuted: {
    icon: 'volume-off',
    title: `${modeLabel} mode is muted on this phone`,
    detail: 'Alerts will show without a sound. Turn it back on in settings.',
    isPartial: true,
  },
  noLink: {
    icon: 'cloud-off',
    title: 'No link to the server',
    detail:
      'Alerts cannot arrive. Check your connection and that the server is running. The app keeps trying.',
  },
  soundLocked: {
    icon: 'touch-app',
    title: 'The alarm needs one tap',
    detail: 'A browser plays no sound until you have tapped the page.',
    isPartial: true,
  },
  batteryOptimised: {
    icon: 'battery-saver',
    title: 'Battery optimisation may delay alerts',
    detail:
      'In battery settings, set Sensor Alert to “Not optimised” or “Unrestricted”.',
    isPartial: true,
  },
});

const MOST_SERIOUS_FIRST: DeliveryProblem[] = [
  'unsupported',
  'notAsked',
  'blocked',
  'channelBlocked',
  'channelMuted',
  'noLink',
  'soundLocked',
  'batteryOptimised',
];

export const mostSerious = (
  obstacle: TrayObstacle | null,
  isOffline: boolean,
) =>
  MOST_SERIOUS_FIRST.find(
    problem => problem === obstacle || (problem === 'noLink' && isOffline),
  );
