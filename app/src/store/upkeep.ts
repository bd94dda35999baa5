import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { SECOND_MS } from '@sensor-alert/contract';
import { refreshFailed, sessionEnded, sessionStarted } from './actions';
import type { HouseholdState } from './reducer';
import { refreshHousehold, refreshOffPeriods } from './thunks/refresh';
import { sendLogOuts } from './thunks/session';
import type { HouseholdDispatch, ThunkTools } from './types';

const RETRY_MS = 10 * SECOND_MS;

/** What the store does by itself to stay in step with the server. */
export function createUpkeep(tools: ThunkTools) {
  const upkeep = createListenerMiddleware<HouseholdState, HouseholdDispatch>();
  const changesAccount = isAnyOf(sessionStarted, sessionEnded);

  upkeep.startListening({
    predicate: (action, now, before) =>
      changesAccount(action) || (now.link.networkUp && !before.link.networkUp),
    effect: async (_, { dispatch, getState, delay, cancelActiveListeners }) => {
      cancelActiveListeners();
      void dispatch(refreshHousehold());
      await dispatch(sendLogOuts());
      while (tools.vault.leaving().length > 0 && getState().link.networkUp) {
        await delay(6 * RETRY_MS);
        await dispatch(sendLogOuts());
      }
    },
  });

  upkeep.startListening({
    predicate: (_, { session: now }, { session: before }) =>
      Boolean(now.user && before.user) &&
      now.user?.modeVersion !== before.user?.modeVersion,
    effect: (_, { dispatch }) => void dispatch(refreshOffPeriods()),
  });

  upkeep.startListening({
    actionCreator: refreshFailed,
    effect: async (_, { dispatch, getState, delay, cancelActiveListeners }) => {
      cancelActiveListeners();
      await delay(RETRY_MS);
      // With the link down, its return is what brings the next refresh.
      if (getState().link.state === 'connected') {
        await dispatch(refreshHousehold());
      }
    },
  });

  return upkeep;
}
