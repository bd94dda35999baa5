import type { TagStatus } from '@sensor-alert/contract';
import { STATUS_LOOK, usePalette } from '../../theme';
import { GlyphDisc } from './GlyphDisc';

interface StatusIconProps {
  status: TagStatus;
  size?: number;
}

/** A disc in the status colour. Put the status in words beside it. */
export function StatusIcon({ status, size }: StatusIconProps) {
  const palette = usePalette();
  return (
    <GlyphDisc
      testID="status-icon"
      icon={STATUS_LOOK[status].icon}
      color={palette.onFill}
      fill={palette.status[status].mark}
      size={size}
    />
  );
}
