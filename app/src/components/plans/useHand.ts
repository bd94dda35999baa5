import { nanoid } from '@reduxjs/toolkit';
import { LIMIT_MESSAGES, LIMITS, type Placement } from '@sensor-alert/contract';
import { useCallback, useState } from 'react';
import {
  hasSubstance,
  outlineBetween,
  placementAt,
  placementNear,
  shapeNear,
  withoutShape,
  withPlacement,
  withShape,
  type Outline,
} from '../../plans/drawing';
import type { Point, Size } from '../../plans/geometry';
import { withoutTags } from '../../store/placements';
import { keepIfSame } from '../../store/sameContent';
import { showToast } from '../common';
import type { Tool } from './ToolBar';
import type { Drag, Fingertip, Hand } from './useCanvasGestures';
import type { Draft } from './useDraft';

/** The tag that the next tap puts down. */
export interface Placing {
  tagId: string;
  onPlaced: () => void;
}

/** A drag that shows what it would make, and makes it when the finger lifts. */
function usePreviewedDrag<Made>() {
  const [preview, setPreview] = useState<Made>();
  function start(make: (at: Point) => Made, keep: (made: Made) => void): Drag {
    let shown: Made | undefined;
    return {
      moveTo(point) {
        shown = keepIfSame(shown, make(point));
        setPreview(shown);
      },
      drop: point => keep(make(point)),
      cancel: () => setPreview(undefined),
    };
  }
  return [preview, start] as const;
}

/** Turns fingers into edits. A tag can be dragged or held whichever tool is picked. */
export function useHand(
  { drawing, edit }: Draft,
  sheet: Size,
  tool: Tool,
  placing?: Placing,
) {
  const [sketch, startSketch] = usePreviewedDrag<Outline>();
  const [carried, startCarrying] = usePreviewedDrag<Placement>();

  const place = (placement: Placement) =>
    edit(from => withPlacement(from, placement));
  const unplace = useCallback(
    (tagId: string) => edit(from => withoutTags(from, id => id === tagId)),
    [edit],
  );

  function addShape(outline: Outline) {
    if (!hasSubstance(outline)) {
      return;
    }
    if (drawing.shapes.length >= LIMITS.shapesPerPlan) {
      showToast('error', LIMIT_MESSAGES.shapes, 'Erase one to make room.');
      return;
    }
    const shape = { id: nanoid(), ...outline };
    edit(from => withShape(from, shape));
  }

  function unplaceAt(at: Fingertip) {
    const tag = placementNear(drawing, at, at.reach);
    if (tag) {
      unplace(tag.tagId);
    }
    return tag !== undefined;
  }

  const hand: Hand = {
    grab(at) {
      const tag = placementNear(drawing, at, at.reach);
      if (tag) {
        const [dx, dy] = [tag.x - at.x, tag.y - at.y];
        return startCarrying(
          ({ x, y }) => placementAt(tag.tagId, { x: x + dx, y: y + dy }, sheet),
          place,
        );
      }
      return tool === 'WALL' || tool === 'ROOM'
        ? startSketch(to => outlineBetween(tool, at, to, sheet), addShape)
        : null;
    },
    tap(at) {
      if (placing) {
        place(placementAt(placing.tagId, at, sheet));
        placing.onPlaced();
      } else if (tool === 'ERASE' && !unplaceAt(at)) {
        const shape = shapeNear(drawing, at, at.reach);
        if (shape) {
          edit(from => withoutShape(from, shape));
        }
      }
    },
    hold: unplaceAt,
  };

  const { placements } = carried ? withPlacement(drawing, carried) : drawing;
  return { hand, sketch, placements, unplace };
}
