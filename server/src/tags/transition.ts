import {
  BATTERY_RECOVERED_PCT,
  isBatteryLow,
  type EventReason,
  type Reading,
  type TagStatus,
} from '@sensor-alert/contract';
import type { TagState } from '../core/database/tables';
import { statusOfState } from './tagRows';

export const NEVER_REPORTED: TagState = {
  contact: null,
  contact_since: null,
  offline: 0,
  battery_pct: null,
  battery_warned: 0,
  rssi: null,
  firmware: null,
  last_seen_at: null,
  status_changed_at: null,
  last_event_at: null,
};

/** What a tag said and how long ago it measured it, or that it said nothing for too long. */
export type Observation = (Reading & { ageMs?: number }) | 'silence';

export interface Transition {
  state: TagState;
  events: { status: TagStatus; reason: EventReason }[];
  occurredAt: number;
}

function hear(before: TagState, reading: Reading, next: Transition) {
  const { state, events } = next;
  const { batteryPct = null, contact } = reading;
  const knownContact = before.contact ?? 'UNKNOWN';
  state.offline = 0;
  state.battery_pct = batteryPct ?? before.battery_pct;
  state.rssi = reading.rssi ?? before.rssi;
  state.firmware = reading.firmware ?? before.firmware;

  if (!before.battery_warned && isBatteryLow(batteryPct)) {
    state.battery_warned = 1;
    events.push({ status: 'LOW_BATTERY', reason: 'BATTERY' });
  } else if (
    before.battery_warned &&
    (batteryPct ?? 0) >= BATTERY_RECOVERED_PCT
  ) {
    state.battery_warned = 0;
    events.push({ status: knownContact, reason: 'BATTERY' });
  }

  if (contact && contact !== before.contact) {
    state.contact = contact;
    state.contact_since = next.occurredAt;
    events.push({ status: contact, reason: 'CONTACT' });
  } else if (before.offline) {
    events.push({ status: knownContact, reason: 'ONLINE' });
  }
}

/** The one rule by which a tag's state changes and events come about. */
export function transition(
  before: TagState,
  observation: Observation,
  now: number,
): Transition {
  const ageMs = observation === 'silence' ? 0 : (observation.ageMs ?? 0);
  const state = { ...before };
  const occurredAt = Math.max(now - ageMs, before.last_event_at ?? 0);
  const next: Transition = { state, events: [], occurredAt };

  if (observation !== 'silence') {
    state.last_seen_at = now;
    hear(before, observation, next);
  } else if (!before.offline && before.last_seen_at !== null) {
    state.offline = 1;
    next.events.push({ status: 'OFFLINE', reason: 'OFFLINE' });
  }

  if (next.events.length > 0) {
    state.last_event_at = occurredAt;
  }
  if (
    next.events.length > 0 ||
    statusOfState(state) !== statusOfState(before)
  ) {
    state.status_changed_at = occurredAt;
  }
  return next;
}
