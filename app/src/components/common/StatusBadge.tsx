import type { TagStatus } from '@sensor-alert/contract';
import { STATUS_LOOK, usePalette } from '../../theme';
import { ToneBadge } from './ToneBadge';

interface StatusBadgeProps {
  status: TagStatus;
}

export function StatusBadge({ status }: StatusBadgeProps) {
  return (
    <ToneBadge tone={usePalette().status[status]} {...STATUS_LOOK[status]} />
  );
}
