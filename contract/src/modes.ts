import * as z from 'zod/mini';

/** Loudest first. */
export const ALERT_MODES = ['ALERT', 'SAFE', 'SILENT', 'OFF'] as const;

export const alertModeSchema = z.enum(
  ALERT_MODES,
  `Use one of ${ALERT_MODES.join(', ')}`,
);
export type AlertMode = z.infer<typeof alertModeSchema>;

export const pushingModeSchema = z.enum(['ALERT', 'SAFE', 'SILENT']);
export type PushingMode = z.infer<typeof pushingModeSchema>;

export const NEW_ACCOUNT_MODE: PushingMode = 'SAFE';

export const MODE_DELIVERY = {
  ALERT: { channel: 'alerts', sound: 'alarm' },
  SAFE: { channel: 'normal', sound: 'default' },
  SILENT: { channel: 'silent', sound: null },
} as const satisfies Record<PushingMode, unknown>;

export type PushChannel = (typeof MODE_DELIVERY)[PushingMode]['channel'];
export type PushSound = (typeof MODE_DELIVERY)[PushingMode]['sound'];

export function quieterMode(first: AlertMode, second: AlertMode): AlertMode {
  return ALERT_MODES.indexOf(first) > ALERT_MODES.indexOf(second)
    ? first
    : second;
}
