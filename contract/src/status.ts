import * as z from 'zod/mini';

export const contactSchema = z.enum(['OPEN', 'CLOSED']);
export type Contact = z.infer<typeof contactSchema>;

export const tagStatusSchema = z.enum([
  'OPEN',
  'CLOSED',
  'OFFLINE',
  'LOW_BATTERY',
  'UNKNOWN',
]);
export type TagStatus = z.infer<typeof tagStatusSchema>;

const LOW_BATTERY_BELOW_PCT = 15;
/** Higher than the warning, so that a battery on the edge warns only once. */
export const BATTERY_RECOVERED_PCT = 25;

export const isBatteryLow = (batteryPct: number | null) =>
  batteryPct !== null && batteryPct < LOW_BATTERY_BELOW_PCT;

export function statusOf(
  offline: boolean,
  batteryPct: number | null,
  contact: Contact | null,
): TagStatus {
  if (offline) {
    return 'OFFLINE';
  }
  return isBatteryLow(batteryPct) ? 'LOW_BATTERY' : (contact ?? 'UNKNOWN');
}
