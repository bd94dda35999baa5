import type { FloorPlan } from '@sensor-alert/contract';
import { useState } from 'react';
import { deletePlan, useHouseholdDispatch } from '../../store';
import { ChoiceDialog, showFailure } from '../common';

interface DeletePlanDialogProps {
  plan: FloorPlan;
  onClose: () => void;
}

export function DeletePlanDialog({ plan, onClose }: DeletePlanDialogProps) {
  const dispatch = useHouseholdDispatch();
  const [busy, setBusy] = useState(false);

  async function confirm() {
    setBusy(true);
    await dispatch(deletePlan(plan.id)).catch(error =>
      showFailure('The floor plan was not deleted', error),
    );
    onClose();
  }

  return (
    <ChoiceDialog
      visible
      title={`Delete “${plan.name}”?`}
      message="The drawing is deleted for good. Its tags keep working, and can be placed on another plan."
      choices={[{ label: 'Delete', kind: 'danger', busy, onPress: confirm }]}
      onCancel={onClose}
    />
  );
}
