import type { ModeChange } from '@sensor-alert/contract';
import { NEEDS_CONNECTION, toFailure } from '../api';
import { showToast } from '../components/common';
import { changeMode, useHouseholdDispatch } from '../store';

/** Resolves with the account as the server confirmed it, or with null after a toast has said why not. */
export function useModeChange() {
  const dispatch = useHouseholdDispatch();
  return async (change: ModeChange) => {
    try {
      return await dispatch(changeMode(change));
    } catch (error) {
      const { message } = toFailure(error);
      if (message === NEEDS_CONNECTION) {
        showToast('error', message, 'The mode was not changed.');
      } else {
        showToast('error', 'Could not change the mode', message);
      }
      return null;
    }
  };
}
