import type { AlertMode } from '@sensor-alert/contract';
import { selectIsLive, selectUser, useHouseholdState } from '../store';
import { useClock } from './useClock';

/** The account's mode, or null once an Off timer has run out with the server out of reach. */
export function useKnownMode(): AlertMode | null {
  const user = useHouseholdState(selectUser);
  const isLive = useHouseholdState(selectIsLive);
  const isOverdue = useClock(now =>
    Boolean(user?.resumeAt && Date.parse(user.resumeAt) <= now),
  );
  return !user || (isOverdue && !isLive) ? null : user.alertMode;
}
