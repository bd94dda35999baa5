import {
  LIMITS,
  signInSchema,
  type PasswordChange,
  type SignInRequest,
} from '@sensor-alert/contract';
import { isRefusal, RequestFailure, toFailure } from '../../api';
import { readDeviceName } from '../../services/deviceInfo';
import { sessionEnded, sessionStarted, type SessionEnd } from '../actions';
import { selectUnsentEditCount } from '../selectors';
import type { Thunk } from '../types';

type Entry = Pick<SignInRequest, 'email' | 'password'>;

/** An odd phone name must not stand in the way of signing in. */
async function acceptableDeviceName() {
  const name = Array.from(await readDeviceName())
    .slice(0, LIMITS.deviceNameLength)
    .join('');
  return signInSchema.shape.deviceName.safeParse(name).data;
}

const enterBy =
  (call: 'signIn' | 'register') =>
  ({ email, password }: Entry): Thunk =>
  async (dispatch, getState, { api, vault, flush }) => {
    const { serverUrl } = getState().session;
    const deviceName = await acceptableDeviceName();
    const { token, ...signedIn } = await api.entry[call](serverUrl, {
      email,
      password,
      deviceName,
    });
    if (!token) {
      throw new RequestFailure('That address is not a Sensor Alert server');
    }
    await vault.enter({ serverUrl, token });
    dispatch(sessionStarted({ serverUrl, ...signedIn }));
    await flush();
  };

export const signIn = enterBy('signIn');
export const createAccount = enterBy('register');

/** Tells each server of the sessions that were left here, which also ends their pushes. */
export const sendLogOuts =
  (): Thunk =>
  async (_dispatch, _getState, { api, vault }) => {
    await Promise.allSettled(
      vault.leaving().map(async credentials => {
        const failure = await api.entry
          .endSession(credentials)
          .then(() => null, toFailure);
        if (!failure || failure.status === 401 || isRefusal(failure)) {
          await vault.forget(credentials);
        }
      }),
    );
  };

const endSession =
  (by: SessionEnd): Thunk =>
  async (dispatch, getState, { vault, flush }) => {
    if (getState().session.user) {
      const lostEdits = selectUnsentEditCount(getState());
      const leaving = vault.leave();
      dispatch(sessionEnded({ by, lostEdits }));
      await Promise.allSettled([leaving, flush()]);
    }
  };

export const logOut = () => endSession('logout');
export const sessionExpired = () => endSession('expiry');

/** Cache and keychain are written apart, and iOS keeps the keychain when the app is deleted. */
export const matchSessionToVault =
  (): Thunk =>
  async (dispatch, getState, { vault }) => {
    const { user, serverUrl } = getState().session;
    if (user && vault.current()?.serverUrl !== serverUrl) {
      await dispatch(sessionExpired());
    } else if (!user && vault.current()) {
      await vault.leave();
    }
  };

export const changePassword =
  ({ currentPassword, newPassword }: PasswordChange): Thunk =>
  (_dispatch, _getState, { api }) =>
    api.account.changePassword({ currentPassword, newPassword });

export const requestPasswordReset =
  (email: string): Thunk =>
  (_dispatch, getState, { api }) =>
    api.entry.requestReset(getState().session.serverUrl, { email });
