import { seenBy, toScreen, type Camera } from './camera';
import { farCorner, grown, overlap, type Box, type Point } from './geometry';

/**
 * The part of a plan that is drawn at one zoom. A gesture only moves and
 * stretches it. Android draws an SVG into a bitmap of the view's size and
 * crashes on one of 100 MB, so a patch is never much larger than the viewport.
 */
export interface Patch {
  /** Its top left corner, in grid units. */
  origin: Point;
  zoom: number;
  /** In screen points. Whole, since react-native-svg cuts off fractions. */
  width: number;
  height: number;
}

/** Points drawn beyond each edge of the viewport, for a pan to reveal. */
const RESERVE = 160;
/** Points beyond the plan's edge, for line ends and the tags on it. */
const FRINGE = 24;
/** A patch stretched further than this looks blurred. */
const MAX_STRETCH = 2;

export const patchOf = ({ x, y, width, height }: Box, zoom: number): Patch => ({
  origin: { x, y },
  zoom,
  width: Math.ceil(width * zoom),
  height: Math.ceil(height * zoom),
});

export const gridBoxOf = ({ origin, zoom, width, height }: Patch): Box => ({
  ...origin,
  width: width / zoom,
  height: height / zoom,
});

export function patchFor(camera: Camera, extent: Box) {
  const { zoom } = camera;
  const nearby = grown(seenBy(camera), RESERVE / zoom);
  return patchOf(overlap(nearby, grown(extent, FRINGE / zoom)), zoom);
}

/** Whether the patch still has all that the camera sees, and sharply enough. */
export function serves(patch: Patch, camera: Camera, extent: Box) {
  const stretch = camera.zoom / patch.zoom;
  const [drawn, wanted] = [gridBoxOf(patch), overlap(seenBy(camera), extent)];
  return (
    Math.max(stretch, 1 / stretch) <= MAX_STRETCH &&
    drawn.x <= wanted.x &&
    drawn.y <= wanted.y &&
    farCorner(drawn).x >= farCorner(wanted).x &&
    farCorner(drawn).y >= farCorner(wanted).y
  );
}

export const offsetIn = ({ origin, zoom }: Patch, point: Point) => ({
  left: (point.x - origin.x) * zoom,
  top: (point.y - origin.y) * zoom,
});

/** For a view at the viewport's corner. Views scale about their middle. */
export function transformOf(patch: Patch, camera: Camera) {
  const scale = camera.zoom / patch.zoom;
  const corner = toScreen(camera, patch.origin);
  return {
    x: corner.x + (patch.width * (scale - 1)) / 2,
    y: corner.y + (patch.height * (scale - 1)) / 2,
    scale,
  };
}
