import type { FloorPlan } from '@sensor-alert/contract';
import { useState } from 'react';
import { createCameraRig } from '../../plans/cameraRig';
import { isBlank } from '../../plans/drawing';
import { usePalette } from '../../theme';
import { GlyphButton } from '../common';
import { EditorCanvas } from './EditorCanvas';
import { LeaveWarning } from './LeaveWarning';
import { PlanNotice } from './PlanNotice';
import { ToolBar, type Tool } from './ToolBar';
import { UnplacedTagSheet } from './UnplacedTagSheet';
import { useDraft } from './useDraft';
import { useDraftSaving } from './useDraftSaving';
import { useHeaderAction } from './useHeaderAction';
import { ZoomBar } from './ZoomBar';

const HINTS = {
  MOVE: 'Drag the plan or a tag. Hold a tag to take it off.',
  WALL: 'Drag to draw a wall. Two fingers move the plan.',
  ROOM: 'Drag from corner to corner to draw a room.',
  ERASE: 'Tap a wall or a room to erase it.',
};

interface PlanEditorProps {
  plan: FloorPlan;
  /** Another phone has deleted the plan, and `plan` is its last known copy. */
  isDeleted: boolean;
  onDone: (planId: string) => void;
}

export function PlanEditor({ plan, isDeleted, onDone }: PlanEditorProps) {
  const { text } = usePalette();
  const [rig] = useState(createCameraRig);
  const draft = useDraft(plan);
  const { save, isSaving } = useDraftSaving(plan, isDeleted, draft);
  const [tool, setTool] = useState<Exclude<Tool, 'TAG'>>(
    isBlank(plan) ? 'WALL' : 'MOVE',
  );
  const [isPicking, setPicking] = useState(false);
  const [pickedId, setPickedId] = useState<string | null>(null);
  const picked = draft.unplacedTags.find(({ id }) => id === pickedId);

  async function finish() {
    const planId = draft.isChanged || isDeleted ? await save() : plan.id;
    if (planId) {
      onDone(planId);
    }
  }
  useHeaderAction('Save', finish, isSaving);

  function selectTool(next: Tool) {
    if (next === 'TAG') {
      setPicking(true);
    } else {
      setTool(next);
      setPickedId(null);
    }
  }

  function pick(tagId: string) {
    setPicking(false);
    setPickedId(tagId);
    setTool('MOVE');
  }

  return (
    <>
      {isDeleted && (
        <PlanNotice
          title="This plan was deleted on another phone"
          detail="Save keeps your drawing as a new plan."
        />
      )}
      <ZoomBar rig={rig}>
        <GlyphButton
          icon="undo"
          label="Undo"
          color={text}
          disabled={!draft.canUndo}
          onPress={draft.undo}
        />
        <GlyphButton
          icon="redo"
          label="Redo"
          color={text}
          disabled={!draft.canRedo}
          onPress={draft.redo}
        />
      </ZoomBar>
      <EditorCanvas
        plan={plan}
        rig={rig}
        draft={draft}
        tool={tool}
        placing={
          picked && { tagId: picked.id, onPlaced: () => setPickedId(null) }
        }
      />
      <ToolBar
        selected={picked ? 'TAG' : tool}
        hint={picked ? `Tap where “${picked.name}” is fitted.` : HINTS[tool]}
        onSelect={selectTool}
      />
      {isPicking && (
        <UnplacedTagSheet
          tags={draft.unplacedTags}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
      <LeaveWarning
        isChanged={draft.isChanged}
        isSaving={isSaving}
        onSave={async () => (await save()) !== null}
      />
    </>
  );
}
