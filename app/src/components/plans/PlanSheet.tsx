import type { Shape } from '@sensor-alert/contract';
import { memo } from 'react';
import { Path, Rect } from 'react-native-svg';
import type { Size } from '../../plans/geometry';
import type { Patch } from '../../plans/patch';
import { gridPath } from '../../plans/paths';
import { usePalette } from '../../theme';
import { PatchSvg } from './PatchSvg';
import { ShapeLines } from './ShapeLines';

interface PlanSheetProps extends Size {
  patch: Patch;
  shapes: Shape[];
}

/** The squared paper, with its walls and rooms. */
export const PlanSheet = memo(function Sheet({
  patch,
  shapes,
  ...sheet
}: PlanSheetProps) {
  const { card, line } = usePalette();
  return (
    <PatchSvg patch={patch}>
      <Rect {...sheet} fill={card} />
      <Path
        d={gridPath(sheet)}
        fill="none"
        stroke={line}
        strokeWidth={1 / patch.zoom}
      />
      <ShapeLines shapes={shapes} zoom={patch.zoom} />
    </PatchSvg>
  );
});
