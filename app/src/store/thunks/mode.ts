import { SECOND_MS, type ModeChange, type User } from '@sensor-alert/contract';
import { modeAnswered, modeRequested } from '../slices/modeRequest';
import { userReceived } from '../slices/session';
import type { Thunk } from '../types';
import { whenOnline } from './edits';

const SECOND_LOOK_MS = 3 * SECOND_MS;

function reflects(user: User, change: ModeChange, before: User) {
  return (
    user.modeVersion > before.modeVersion &&
    user.alertMode === change.alertMode &&
    (user.resumeAt !== null) === Boolean(change.offForSeconds)
  );
}

const sendMode =
  (change: ModeChange): Thunk =>
  async (dispatch, getState, { api }) => {
    const before = getState().session.user;
    try {
      dispatch(userReceived(await api.account.setMode(change)));
    } catch (error) {
      // The change may have been made although its answer was lost.
      await api.account.me({ timeout: SECOND_LOOK_MS }).then(
        user => dispatch(userReceived(user)),
        () => {},
      );
      const { user } = getState().session;
      if (!user || !before || !reflects(user, change, before)) {
        throw error;
      }
    }
  };

/** One request at a time and the last tap last, so that fast taps cannot overtake each other. */
export const changeMode = (change: ModeChange): Thunk<User | null> =>
  whenOnline(async (dispatch, getState, { lanes }) => {
    dispatch(modeRequested(change));
    await lanes.mode.run(async isOutdated => {
      const latest = getState().modeRequest;
      try {
        await (latest && dispatch(sendMode(latest)));
      } finally {
        if (!isOutdated()) {
          dispatch(modeAnswered());
        }
      }
    });
    return getState().session.user;
  });

export const sendTestPush = (): Thunk =>
  whenOnline((_dispatch, _getState, { api }) => api.push.test());
