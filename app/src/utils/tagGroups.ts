import { isBatteryLow, type Tag } from '@sensor-alert/contract';

/** Counted by contact, so that an amber tag on an open door is still an open door. */
export function groupTags(tags: Tag[]) {
  const online = tags.filter(({ status }) => status !== 'OFFLINE');
  return {
    open: online.filter(({ contact }) => contact === 'OPEN'),
    closed: online.filter(({ contact }) => contact === 'CLOSED'),
    offline: tags.filter(({ status }) => status === 'OFFLINE'),
    lowBattery: online.filter(({ batteryPct }) => isBatteryLow(batteryPct)),
    unknown: online.filter(({ contact }) => contact === null),
  };
}
