import { memo, useMemo } from 'react';
import { Path } from 'react-native-svg';
import type { Outline } from '../../plans/drawing';
import { clamp } from '../../plans/geometry';
import { pathOf } from '../../plans/paths';
import { usePalette } from '../../theme';

interface ShapeLinesProps {
  shapes: Outline[];
  zoom: number;
  /** For the shape under a finger. */
  highlighted?: boolean;
}

export const ShapeLines = memo(function Lines({
  shapes,
  zoom,
  highlighted,
}: ShapeLinesProps) {
  const { action, fieldLine, neutral } = usePalette();
  const rooms = useMemo(() => pathOf(shapes, 'ROOM'), [shapes]);
  const walls = useMemo(() => pathOf(shapes, 'WALL'), [shapes]);
  const wallWidth = clamp(zoom * 0.3, 1.5, 8) / zoom;
  return (
    <>
      <Path
        testID="rooms"
        d={rooms}
        fill={action.text}
        fillOpacity={0.1}
        stroke={highlighted ? action.text : fieldLine}
        strokeWidth={wallWidth / 2}
      />
      <Path
        testID="walls"
        d={walls}
        fill="none"
        stroke={highlighted ? action.text : neutral.text}
        strokeWidth={wallWidth}
        strokeLinecap="square"
      />
    </>
  );
});
