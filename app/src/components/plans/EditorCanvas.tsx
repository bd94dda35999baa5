import type { FloorPlan } from '@sensor-alert/contract';
import { useMemo } from 'react';
import type { CameraRig } from '../../plans/cameraRig';
import { extentOf } from '../../plans/drawing';
import { space } from '../../theme';
import { PlacedTags } from './PlacedTags';
import { PlanCanvas } from './PlanCanvas';
import { PlanSheet } from './PlanSheet';
import { Sketch } from './Sketch';
import type { Tool } from './ToolBar';
import type { Draft } from './useDraft';
import { useHand, type Placing } from './useHand';

interface EditorCanvasProps {
  plan: FloorPlan;
  rig: CameraRig;
  draft: Draft;
  tool: Tool;
  placing?: Placing;
}

export function EditorCanvas({
  plan,
  rig,
  draft,
  tool,
  placing,
}: EditorCanvasProps) {
  const extent = useMemo(() => extentOf(plan), [plan]);
  const { hand, sketch, placements, unplace } = useHand(
    draft,
    plan,
    tool,
    placing,
  );
  return (
    <PlanCanvas
      rig={rig}
      hand={hand}
      extent={extent}
      subject={extent}
      margin={space.base}
    >
      {patch => (
        <>
          <PlanSheet
            patch={patch}
            width={plan.width}
            height={plan.height}
            shapes={draft.drawing.shapes}
          />
          <PlacedTags
            patch={patch}
            placements={placements}
            onUnplace={unplace}
          />
          {sketch && <Sketch patch={patch} outline={sketch} />}
        </>
      )}
    </PlanCanvas>
  );
}
