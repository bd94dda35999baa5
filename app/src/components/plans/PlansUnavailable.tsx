import type { ReactNode } from 'react';
import {
  refreshHousehold,
  selectIsOffline,
  useHouseholdDispatch,
  useHouseholdState,
} from '../../store';
import { EmptyNotice, Waiting } from '../common';

interface PlansUnavailableProps {
  /** What to say once the plans are known, and the wanted one is not among them. */
  children: ReactNode;
}

export function PlansUnavailable({ children }: PlansUnavailableProps) {
  const dispatch = useHouseholdDispatch();
  const isLoaded = useHouseholdState(state => state.plans.loaded);
  const isOffline = useHouseholdState(selectIsOffline);
  if (isLoaded) {
    return children;
  }
  return isOffline ? (
    <EmptyNotice
      icon="cloud-off"
      title="Floor plans could not be loaded"
      detail="Check your connection."
      action={{
        label: 'Try again',
        onPress: () => dispatch(refreshHousehold()),
      }}
    />
  ) : (
    <Waiting />
  );
}
