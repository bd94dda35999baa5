import {
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {
  PixelRatio,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { CameraRig } from '../../plans/cameraRig';
import type { Box, Size } from '../../plans/geometry';
import { transformOf, type Patch } from '../../plans/patch';
import { ownLayer } from './ownLayer';
import { useCanvasGestures, type Hand } from './useCanvasGestures';
import type { DragGuard } from './useDragGuard';

interface MovingLayerProps {
  rig: CameraRig;
  children: (patch: Patch) => ReactNode;
}

/** The one view that changes at each frame of a pan or a pinch. */
function MovingLayer({ rig, children }: MovingLayerProps) {
  const shot = useSyncExternalStore(rig.subscribe, rig.current);
  const patch = shot?.patch;
  const content = useMemo(() => patch && children(patch), [patch, children]);
  if (!shot) {
    return null;
  }
  const { width, height } = shot.patch;
  const { x, y, scale } = transformOf(shot.patch, shot.camera);
  // Between two pixels, names and thin lines would blur.
  const transform = [
    { translateX: PixelRatio.roundToNearestPixel(x) },
    { translateY: PixelRatio.roundToNearestPixel(y) },
    { scale },
  ];
  return (
    <View style={[styles.layer, { width, height, transform }]}>{content}</View>
  );
}

interface PlanCanvasProps extends MovingLayerProps {
  /** How far the camera may go. */
  extent: Box;
  /** What it shows at first, with `margin` points around it. */
  subject: Box;
  margin: number;
  guard?: DragGuard;
  hand?: Hand;
}

export function PlanCanvas({
  rig,
  extent,
  subject,
  margin,
  guard,
  hand,
  children,
}: PlanCanvasProps) {
  const gesture = useCanvasGestures(rig, guard, hand);
  const [viewport, setViewport] = useState<Size | null>(null);

  useLayoutEffect(() => {
    if (viewport) {
      rig.frame(subject, extent, viewport, margin);
    }
  }, [rig, subject, extent, viewport, margin]);

  function measure({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // In a browser, a screen that another one covers has no size.
    if (width > 0 && height > 0) {
      setViewport({ width, height });
    }
  }

  return (
    <View testID="plan-canvas" onLayout={measure} style={styles.canvas}>
      {viewport && (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.canvas}>
            <MovingLayer rig={rig}>{children}</MovingLayer>
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  layer: {
    ...ownLayer,
    position: 'absolute',
    left: 0,
    top: 0,
    pointerEvents: 'box-none',
  },
});
