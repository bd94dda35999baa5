import type { AlertMode } from '@sensor-alert/contract';
import type { StreamState } from '../push/streamLink';

const CONNECTED: Record<AlertMode, [title: string, text: string]> = {
  ALERT: ['Alert mode', 'Connected. Changes ring the alarm.'],
  SAFE: ['Safe mode', 'Connected. Changes make the normal sound.'],
  SILENT: ['Silent mode', 'Connected. Changes show without sound.'],
  OFF: ['Alerts off', 'Connected. History is still recorded.'],
};

/** The words of Android's permanent notification. With no link, the mode may have changed. */
export function listenerStatus(
  mode: AlertMode,
  link: StreamState,
): [title: string, text: string] {
  if (link === 'connected') {
    return CONNECTED[mode];
  }
  return [
    link === 'lost' ? 'No link to the server' : 'Connecting…',
    `Last known: ${CONNECTED[mode][0]}`,
  ];
}
