import { useNavigation } from '@react-navigation/native';
import { LIMIT_MESSAGES, LIMITS, type FloorPlan } from '@sensor-alert/contract';
import { useState } from 'react';
import { FlatList } from 'react-native';
import {
  AddButton,
  EmptyNotice,
  listUnderAddButton,
  NameSheet,
  ScreenFrame,
  showToast,
} from '../../components/common';
import { DeletePlanDialog } from '../../components/plans/DeletePlanDialog';
import { PlanCard } from '../../components/plans/PlanCard';
import { PlansUnavailable } from '../../components/plans/PlansUnavailable';
import {
  createPlan,
  selectPlans,
  useHouseholdDispatch,
  useHouseholdState,
} from '../../store';

export function FloorPlansScreen() {
  const navigation = useNavigation();
  const dispatch = useHouseholdDispatch();
  const plans = useHouseholdState(selectPlans);
  const [isNaming, setNaming] = useState(false);
  const [toDelete, setToDelete] = useState<FloorPlan | null>(null);

  function askForName() {
    if (plans.length < LIMITS.plansPerAccount) {
      setNaming(true);
    } else {
      showToast('error', LIMIT_MESSAGES.plans, 'Delete one to make room.');
    }
  }

  async function create(name: string) {
    const { id } = await dispatch(createPlan({ name }));
    setNaming(false);
    navigation.navigate('FloorPlan', { planId: id, mode: 'edit' });
  }

  return (
    <ScreenFrame scroll={false}>
      <FlatList
        data={plans}
        contentContainerStyle={listUnderAddButton}
        renderItem={({ item }) => (
          <PlanCard
            plan={item}
            onOpen={() => navigation.navigate('FloorPlan', { planId: item.id })}
            onDelete={() => setToDelete(item)}
          />
        )}
        ListEmptyComponent={
          <PlansUnavailable>
            <EmptyNotice
              icon="space-dashboard"
              title="Draw your first floor plan"
              detail="Put your tags on it, and see at a glance which door or window is open."
              action={{ label: 'New floor plan', onPress: askForName }}
            />
          </PlansUnavailable>
        }
      />
      <AddButton label="Add floor plan" onPress={askForName} />
      {isNaming && (
        <NameSheet
          title="New floor plan"
          submitLabel="Create"
          maxLength={LIMITS.planNameLength}
          onSubmit={create}
          onClose={() => setNaming(false)}
        />
      )}
      {toDelete && (
        <DeletePlanDialog plan={toDelete} onClose={() => setToDelete(null)} />
      )}
    </ScreenFrame>
  );
}
