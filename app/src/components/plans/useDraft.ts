import type { FloorPlan } from '@sensor-alert/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isSameDrawing, type Drawing } from '../../plans/drawing';
import {
  advanced,
  redone,
  startedAt,
  undone,
  type History,
} from '../../plans/history';
import { selectPlans, selectTags, useHouseholdState } from '../../store';
import { withoutTags } from '../../store/placements';
import { showToast } from '../common';

interface Work {
  /** The plan as it was at the first stroke. Its version goes with the save. */
  base: FloorPlan;
  history: History<Drawing>;
}

export type Draft = ReturnType<typeof useDraft>;

const startOn = (base: FloorPlan): Work => ({
  base,
  history: startedAt({ shapes: base.shapes, placements: base.placements }),
});

/** Follows the stored plan until the first change. From then on, nothing from outside replaces the drawing. */
export function useDraft(plan: FloorPlan) {
  const [work, setWork] = useState<Work | null>(null);
  const tags = useHouseholdState(selectTags);
  const plans = useHouseholdState(selectPlans);
  const { base, history } = work ?? startOn(plan);

  const elsewhere = new Set(
    plans
      .filter(({ id }) => id !== plan.id)
      .flatMap(({ placements }) => placements.map(({ tagId }) => tagId)),
  );
  const areTagsKnown = useHouseholdState(state => state.tags.loaded);
  const available = tags.filter(({ id }) => !elsewhere.has(id));
  const isGone = (tagId: string) =>
    areTagsKnown && !available.some(({ id }) => id === tagId);
  const drawing = withoutTags(history.present, isGone);
  const placed = new Set(drawing.placements.map(({ tagId }) => tagId));
  useLostTagNotice(history.present.placements.length - placed.size);

  const step = useCallback(
    (move: (from: History<Drawing>) => History<Drawing>) =>
      setWork(current => {
        const from = current ?? startOn(plan);
        return { ...from, history: move(from.history) };
      }),
    [plan],
  );
  const edit = useCallback(
    (change: (from: Drawing) => Drawing) =>
      step(from => {
        const next = change(from.present);
        return isSameDrawing(next, from.present) ? from : advanced(from, next);
      }),
    [step],
  );

  return {
    version: base.version,
    drawing,
    unplacedTags: available.filter(({ id }) => !placed.has(id)),
    isChanged: !isSameDrawing(history.present, base),
    edit,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undo: () => step(undone),
    redo: () => step(redone),
  };
}

function useLostTagNotice(lostCount: number) {
  const reported = useRef(0);
  useEffect(() => {
    if (lostCount > reported.current) {
      reported.current = lostCount;
      showToast(
        'info',
        'A tag has left this plan',
        'It was removed, or placed on another plan.',
      );
    }
  }, [lostCount]);
}
