import { StyleSheet, View } from 'react-native';
import { endsOf, type Outline } from '../../plans/drawing';
import { boxAround, grown } from '../../plans/geometry';
import { offsetIn, patchOf, type Patch } from '../../plans/patch';
import { space } from '../../theme';
import { ownLayer } from './ownLayer';
import { PatchSvg } from './PatchSvg';
import { ShapeLines } from './ShapeLines';

interface SketchProps {
  patch: Patch;
  outline: Outline;
}

/** The shape being drawn. It has an SVG of its own, so that the plan is not painted again. */
export function Sketch({ patch, outline }: SketchProps) {
  const { zoom } = patch;
  const box = grown(boxAround(endsOf(outline)), space.sm / zoom);
  return (
    <View style={[styles.sketch, ownLayer, offsetIn(patch, box)]}>
      <PatchSvg patch={patchOf(box, zoom)}>
        <ShapeLines highlighted shapes={[outline]} zoom={zoom} />
      </PatchSvg>
    </View>
  );
}

const styles = StyleSheet.create({
  sketch: { position: 'absolute', pointerEvents: 'none' },
});
