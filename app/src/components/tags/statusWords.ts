import type { Tag } from '@sensor-alert/contract';
import { STATUS_LOOK } from '../../theme';
import { formatMoment } from '../../utils/time';

/** Amber and grey hide the contact, which is still what a person wants to know. */
export function statusInWords({ status, contact }: Tag) {
  const { label } = STATUS_LOOK[status];
  if (!contact || contact === status) {
    return label;
  }
  const position = STATUS_LOOK[contact].label.toLowerCase();
  return status === 'OFFLINE'
    ? `${label} (was ${position})`
    : `${label}, ${position}`;
}

export const changeInWords = ({ statusChangedAt }: Tag, today: number) =>
  statusChangedAt
    ? `since ${formatMoment(statusChangedAt, today)}`
    : 'until it reports';
