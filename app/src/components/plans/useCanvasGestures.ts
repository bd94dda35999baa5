import { useRef } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { toGrid } from '../../plans/camera';
import type { CameraRig } from '../../plans/cameraRig';
import type { Point } from '../../plans/geometry';
import { size } from '../../theme';
import type { DragGuard } from './useDragGuard';

/** A finger on the plan, in grid units. */
export interface Fingertip extends Point {
  reach: number;
}

export interface Drag {
  moveTo(point: Point): void;
  drop(point: Point): void;
  cancel(): void;
}

/** What one finger does in the editor. */
export interface Hand {
  /** Null leaves the drag to the camera. */
  grab(at: Fingertip): Drag | null;
  tap(at: Fingertip): void;
  /** Returns whether it did something. */
  hold(at: Fingertip): boolean;
}

const SLOP = 8;
const HOLD_MS = 600;

export function useCanvasGestures(
  rig: CameraRig,
  guard?: DragGuard,
  hand?: Hand,
) {
  const touch = useRef<{
    /** Where the finger came down, until a drag or a hold has used it. */
    origin?: Fingertip | null;
    drag?: Drag | null;
  }>({}).current;

  function onPlan(point: Point): Fingertip {
    const { camera } = rig.current()!;
    return { ...toGrid(camera, point), reach: size.touch / 2 / camera.zoom };
  }

  function cancelDrag() {
    touch.drag?.cancel();
    touch.drag = touch.origin = null;
  }

  const pan = usePanGesture({
    testID: 'plan-pan',
    minDistance: SLOP,
    averageTouches: true,
    // A pan's translation starts where it activates, which is past the slop.
    onBegin(event) {
      touch.origin = onPlan(event);
    },
    onActivate({ numberOfPointers }) {
      guard?.begin();
      if (touch.origin && numberOfPointers === 1) {
        touch.drag = hand?.grab(touch.origin);
      }
      touch.origin = null;
    },
    onUpdate(event) {
      if (event.numberOfPointers > 1) {
        cancelDrag();
      }
      if (touch.drag) {
        touch.drag.moveTo(onPlan(event));
      } else {
        rig.pan({ x: event.changeX, y: event.changeY });
      }
    },
    onDeactivate(event) {
      guard?.end();
      if (!event.canceled) {
        touch.drag?.drop(onPlan(event));
      }
      cancelDrag();
    },
  });

  const pinch = usePinchGesture({
    testID: 'plan-pinch',
    onActivate: cancelDrag,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      rig.zoom(scaleChange, { x: focalX, y: focalY }),
    onDeactivate: rig.settle,
  });

  const hold = useLongPressGesture({
    testID: 'plan-hold',
    enabled: hand !== undefined,
    minDuration: HOLD_MS,
    maxDistance: SLOP,
    onActivate() {
      if (touch.origin && hand?.hold(touch.origin)) {
        touch.origin = null;
      }
    },
  });

  const tap = useTapGesture({
    testID: 'plan-tap',
    enabled: hand !== undefined,
    maxDuration: HOLD_MS,
    maxDistance: SLOP,
    onActivate: event => hand?.tap(onPlan(event)),
  });

  // A hold must not cancel the pan: people rest a finger before they draw.
  return useCompetingGestures(useSimultaneousGestures(pan, pinch, hold), tap);
}
