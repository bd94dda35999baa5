import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { refreshOffPeriods, useHouseholdDispatch } from '../../store';
import { EmptyNotice, Waiting } from '../common';

interface PeriodsUnavailableProps {
  /** Shown if the server has nothing either. */
  children: ReactNode;
}

/** Asks the server for periods that the cache lacks. */
export function PeriodsUnavailable({ children }: PeriodsUnavailableProps) {
  const dispatch = useHouseholdDispatch();
  const [didLoad, setDidLoad] = useState<boolean | null>(null);
  const load = useCallback(async () => {
    setDidLoad(null);
    setDidLoad(await dispatch(refreshOffPeriods()));
  }, [dispatch]);

  useEffect(() => {
    void load();
  }, [load]);

  if (didLoad === null) {
    return <Waiting />;
  }
  return didLoad ? (
    children
  ) : (
    <EmptyNotice
      icon="cloud-off"
      title="Could not load Off periods"
      action={{ label: 'Try again', onPress: load }}
    />
  );
}
