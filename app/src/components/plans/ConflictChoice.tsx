import { useIsFocused } from '@react-navigation/native';
import type { FloorPlan } from '@sensor-alert/contract';
import { useState } from 'react';
import {
  resolvePlanConflict,
  selectPlanSync,
  useHouseholdDispatch,
  useHouseholdState,
} from '../../store';
import { ChoiceDialog } from '../common';
import { PlanNotice } from './PlanNotice';

interface ConflictChoiceProps {
  plan: FloorPlan;
}

export function ConflictChoice({ plan }: ConflictChoiceProps) {
  const dispatch = useHouseholdDispatch();
  const sync = useHouseholdState(state => selectPlanSync(state, plan.id));
  const isFocused = useIsFocused();
  const [isPostponed, setPostponed] = useState(false);
  if (sync !== 'conflict') {
    return null;
  }
  const keep = (which: 'mine' | 'server') => () =>
    dispatch(resolvePlanConflict(plan.id, which));

  return isPostponed ? (
    <PlanNotice
      title="This version is only on this phone"
      action={{
        label: 'Choose which to keep',
        onPress: () => setPostponed(false),
      }}
    />
  ) : (
    <ChoiceDialog
      visible={isFocused}
      title={`“${plan.name}” was also changed on another phone`}
      message="Keep your version, or use the one on the server. The other is replaced."
      choices={[
        { label: 'Keep mine', onPress: keep('mine') },
        { label: 'Use server', kind: 'secondary', onPress: keep('server') },
      ]}
      cancelLabel="Decide later"
      onCancel={() => setPostponed(true)}
    />
  );
}
