import { useLayoutEffect, useState } from 'react';
import { EmptyNotice, ScreenFrame } from '../../components/common';
import { PlanEditor } from '../../components/plans/PlanEditor';
import { PlansUnavailable } from '../../components/plans/PlansUnavailable';
import { PlanViewer } from '../../components/plans/PlanViewer';
import type { ScreenProps } from '../../navigation/types';
import { selectPlan, useHouseholdState } from '../../store';

export function FloorPlanScreen({
  navigation,
  route,
}: ScreenProps<'FloorPlan'>) {
  const { planId, mode } = route.params;
  const stored = useHouseholdState(state => selectPlan(state, planId));

  // The editor outlives a plan that another phone deletes.
  const [lastSeen, setLastSeen] = useState(stored);
  if (stored && stored !== lastSeen) {
    setLastSeen(stored);
  }
  const edited = mode === 'edit' && lastSeen?.id === planId ? lastSeen : null;
  const title = (edited ?? stored)?.name ?? 'Floor plan';

  useLayoutEffect(() => {
    // On iOS a swipe to the right goes back, and here it must pan or draw.
    navigation.setOptions({
      title,
      fullScreenGestureEnabled: false,
      gestureEnabled: mode !== 'edit',
    });
  }, [navigation, title, mode]);

  return (
    <ScreenFrame key={planId} scroll={false}>
      {edited ? (
        <PlanEditor
          plan={edited}
          isDeleted={!stored}
          onDone={id => navigation.setParams({ planId: id, mode: undefined })}
        />
      ) : stored ? (
        <PlanViewer
          plan={stored}
          onEdit={() => navigation.setParams({ mode: 'edit' })}
        />
      ) : (
        <PlansUnavailable>
          <EmptyNotice
            icon="delete-outline"
            title="This floor plan was deleted"
            action={{
              label: 'See floor plans',
              onPress: () => navigation.popTo('Tabs', { screen: 'FloorPlans' }),
            }}
          />
        </PlansUnavailable>
      )}
    </ScreenFrame>
  );
}
