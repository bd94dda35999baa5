import { fitted, panned, zoomed, type Camera } from './camera';
import { centreOf, type Box, type Point, type Size } from './geometry';
import { patchFor, serves, type Patch } from './patch';

interface Shot {
  camera: Camera;
  patch: Patch;
  extent: Box;
}

export type CameraRig = ReturnType<typeof createCameraRig>;

/** Holds the camera outside React, so that a gesture renders only the view that it moves. */
export function createCameraRig() {
  const listeners = new Set<() => void>();
  let shot: Shot | null = null;
  let wasMoved = false;

  function show(camera: Camera, extent: Box, patch = patchFor(camera, extent)) {
    shot = { camera, patch, extent };
    listeners.forEach(listener => listener());
  }

  function move(change: (camera: Camera, extent: Box) => Camera) {
    if (shot) {
      const { patch, extent } = shot;
      const camera = change(shot.camera, extent);
      wasMoved = true;
      show(camera, extent, serves(patch, camera, extent) ? patch : undefined);
    }
  }

  return {
    current: () => shot,

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Keeps `subject` in view until the person moves the camera. */
    frame(subject: Box, extent: Box, viewport: Size, margin: number) {
      show(
        shot && wasMoved
          ? { ...shot.camera, viewport }
          : fitted(subject, viewport, margin),
        extent,
      );
    },

    pan: (by: Point) => move((camera, extent) => panned(camera, by, extent)),

    zoom: (factor: number, focus?: Point) =>
      move((camera, extent) => {
        const middle = centreOf({ x: 0, y: 0, ...camera.viewport });
        return zoomed(camera, factor, focus ?? middle, extent);
      }),

    /** Draws a stretched patch again, sharply. */
    settle() {
      if (shot && shot.patch.zoom !== shot.camera.zoom) {
        show(shot.camera, shot.extent);
      }
    },
  };
}
