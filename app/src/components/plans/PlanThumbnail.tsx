import type { FloorPlan, Placement } from '@sensor-alert/contract';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { fitted, seenBy } from '../../plans/camera';
import { isBlank, usedPartOf } from '../../plans/drawing';
import { patchOf } from '../../plans/patch';
import { selectTag, useHouseholdState } from '../../store';
import { radius, space, usePalette } from '../../theme';
import { Glyph } from '../common';
import { PatchSvg } from './PatchSvg';
import { ShapeLines } from './ShapeLines';

const FRAME = { width: 80, height: 80 };
const DOT_RADIUS = 3.5;

interface TagDotProps extends Placement {
  zoom: number;
}

function TagDot({ tagId, x, y, zoom }: TagDotProps) {
  const status = useHouseholdState(state => selectTag(state, tagId)?.status);
  const { mark } = usePalette().status[status ?? 'UNKNOWN'];
  return <Circle cx={x} cy={y} r={DOT_RADIUS / zoom} fill={mark} />;
}

interface PlanThumbnailProps {
  plan: FloorPlan;
}

export function PlanThumbnail({ plan }: PlanThumbnailProps) {
  const { page, fieldLine } = usePalette();
  const camera = fitted(usedPartOf(plan), FRAME, space.md);
  const { zoom } = camera;
  return (
    <View style={[styles.frame, { backgroundColor: page }]}>
      {isBlank(plan) ? (
        <Glyph name="grid-on" color={fieldLine} />
      ) : (
        <PatchSvg patch={patchOf(seenBy(camera), zoom)}>
          <ShapeLines shapes={plan.shapes} zoom={zoom} />
          {plan.placements.map(placement => (
            <TagDot key={placement.tagId} {...placement} zoom={zoom} />
          ))}
        </PatchSvg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...FRAME,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
