import { DEFAULT_SENSOR_TYPE } from '@sensor-alert/contract';
import type { GlyphName } from '../../theme';

interface SensorLook {
  label: string;
  icon: GlyphName;
}

const KNOWN = new Map<string, SensorLook>([
  [DEFAULT_SENSOR_TYPE, { label: 'Door/window contact', icon: 'door-front' }],
  ['GARAGE_TILT', { label: 'Garage door tilt', icon: 'garage' }],
  ['GATE_CONTACT', { label: 'Gate contact', icon: 'fence' }],
]);

/** The server may know types that this app does not: MAILBOX_FLAP reads "Mailbox flap". */
export function sensorLook(sensorType: string): SensorLook {
  const words = sensorType.replace(/_+/g, ' ').trim().toLowerCase() || 'sensor';
  const label = words.charAt(0).toUpperCase() + words.slice(1);
  return KNOWN.get(sensorType) ?? { label, icon: 'sensors' };
}
