import { createListenerMiddleware } from '@reduxjs/toolkit';
import { SECOND_MS } from '@sensor-alert/contract';
import { changesAccount, householdRestored, syncFailed } from './actions';
import type { HouseholdState } from './reducer';
import { refreshHousehold, refreshOffPeriods } from './thunks/refresh';
import { sendLogOuts } from './thunks/session';
import type { HouseholdDispatch, ThunkTools } from './types';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = 60 * SECOND_MS;
const LOG_OUT_RETRY_MS = 30 * SECOND_MS;

/** What the store does by itself to stay in step with the server. */
export function createUpkeep(tools: ThunkTools) {
  const upkeep = createListenerMiddleware<HouseholdState, HouseholdDispatch>();

  upkeep.startListening({
    predicate: (action, now, before) =>
      householdRestored.match(action) ||
      changesAccount(action) ||
      (now.link.networkUp && !before.link.networkUp),
    effect: async (_, { dispatch, getState, delay, cancelActiveListeners }) => {
      cancelActiveListeners();
      void dispatch(refreshHousehold());
      await dispatch(sendLogOuts());
      while (tools.vault.leaving().length > 0 && getState().link.networkUp) {
        await delay(LOG_OUT_RETRY_MS);
        await dispatch(sendLogOuts());
      }
    },
  });

  upkeep.startListening({
    predicate: (_, { session: now }, { session: before }) =>
      Boolean(now.user && before.user) &&
      now.user?.modeVersion !== before.user?.modeVersion,
    effect: async (_, { dispatch }) => {
      await dispatch(refreshOffPeriods());
    },
  });

  let retryMs = FIRST_RETRY_MS;
  upkeep.startListening({
    actionCreator: syncFailed,
    effect: async (
      _,
      { dispatch, getState, delay, pause, cancelActiveListeners },
    ) => {
      cancelActiveListeners();
      await delay(retryMs);
      // With the link down, its return is what brings the next refresh.
      if (getState().link.state === 'connected') {
        retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
        // Another failure cancels this run, so the wait stays long.
        await pause(dispatch(refreshHousehold()));
      }
      retryMs = FIRST_RETRY_MS;
    },
  });

  return upkeep;
}
