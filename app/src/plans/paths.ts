import { endsOf, type Outline } from './drawing';
import { boxAround, type Size } from './geometry';

// One SVG path for each kind of line: 500 shapes cost two native views.

function trace(outline: Outline) {
  if (outline.kind === 'WALL') {
    return `M${outline.x1} ${outline.y1}L${outline.x2} ${outline.y2}`;
  }
  // Always clockwise, or a room inside another would be a hole in its fill.
  const { x, y, width, height } = boxAround(endsOf(outline));
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export const pathOf = (outlines: Outline[], kind: Outline['kind']) =>
  outlines
    .filter(outline => outline.kind === kind)
    .map(trace)
    .join('');

export function gridPath({ width, height }: Size) {
  const across = Array.from(
    { length: height + 1 },
    (_, y) => `M0 ${y}H${width}`,
  );
  const down = Array.from({ length: width + 1 }, (_, x) => `M${x} 0V${height}`);
  return [...across, ...down].join('');
}
