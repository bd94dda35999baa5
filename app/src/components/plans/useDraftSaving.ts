import { useNavigation } from '@react-navigation/native';
import type { FloorPlan } from '@sensor-alert/contract';
import { useState } from 'react';
import {
  createPlan,
  savePlan,
  useHouseholdDispatch,
  type WriteOutcome,
} from '../../store';
import { showFailure, showToast } from '../common';
import type { Draft } from './useDraft';

/** A refusal has its own notice on every screen, and a conflict on the plan's. */
function announce(outcome: WriteOutcome, name: string, isOnPlan: boolean) {
  if (outcome === 'saved') {
    showToast('success', 'Floor plan saved');
  } else if (outcome === 'queued') {
    showToast('info', 'Saved on this phone', 'It is sent when you are online.');
  } else if (outcome === 'conflict' && !isOnPlan) {
    showToast('info', `“${name}” has two versions`, 'Open it to choose one.');
  }
}

export function useDraftSaving(
  plan: FloorPlan,
  isDeleted: boolean,
  { drawing, version }: Draft,
) {
  const navigation = useNavigation();
  const dispatch = useHouseholdDispatch();
  const [isSaving, setSaving] = useState(false);
  const { name, width, height } = plan;

  function queue(target: Pick<FloorPlan, 'id' | 'version'>) {
    void dispatch(
      savePlan(target.id, { ...drawing, name, version: target.version }),
    ).then(outcome => announce(outcome, name, navigation.isFocused()));
    return target.id;
  }

  /** Resolves with the ID of the plan that now has the drawing, or null if none has. */
  async function save() {
    if (!isDeleted) {
      return queue({ id: plan.id, version });
    }
    setSaving(true);
    try {
      return queue(await dispatch(createPlan({ name, width, height })));
    } catch (error) {
      showFailure('The floor plan was not saved', error);
      setSaving(false);
      return null;
    }
  }

  return { save, isSaving };
}
