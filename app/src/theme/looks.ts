import type { MaterialIconsIconName } from '@react-native-vector-icons/material-icons/static';
import type { AlertMode, TagStatus } from '@sensor-alert/contract';

export type GlyphName = MaterialIconsIconName;

interface Look {
  label: string;
  icon: GlyphName;
}

export const STATUS_LOOK: Record<TagStatus, Look> = {
  OPEN: { label: 'Open', icon: 'meeting-room' },
  CLOSED: { label: 'Closed', icon: 'sensor-door' },
  LOW_BATTERY: { label: 'Low battery', icon: 'battery-alert' },
  OFFLINE: { label: 'Offline', icon: 'wifi-off' },
  UNKNOWN: { label: 'Unknown', icon: 'help-outline' },
};

export const MODE_LOOK: Record<AlertMode, Look & { effect: string }> = {
  ALERT: {
    label: 'Alert',
    icon: 'notifications-active',
    effect: 'Alarm sound',
  },
  SAFE: { label: 'Safe', icon: 'verified-user', effect: 'Normal sound' },
  SILENT: { label: 'Silent', icon: 'volume-off', effect: 'Shown, no sound' },
  OFF: { label: 'Off', icon: 'notifications-off', effect: 'History only' },
};
