import { useNavigation } from '@react-navigation/native';
import { selectPlans, selectPlanSync, useHouseholdState } from '../../store';
import { Banner } from '../common';

/** A queued save can meet a conflict long after the editor was closed. */
export function PlanConflictBanner() {
  const navigation = useNavigation();
  const plan = useHouseholdState(state =>
    selectPlans(state).find(
      ({ id }) => selectPlanSync(state, id) === 'conflict',
    ),
  );
  if (!plan) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="sync-problem"
      title={`“${plan.name}” was also changed on another phone`}
      action={{
        label: 'Choose which to keep',
        onPress: () => navigation.navigate('FloorPlan', { planId: plan.id }),
      }}
    />
  );
}
