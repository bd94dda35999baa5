import type {
  ModeChange,
  OffPeriod,
  OffRecap,
  PasswordChange,
  SignedIn,
  SignInRequest,
  User,
} from '@sensor-alert/contract';
import { sendTo, type Credentials, type Send } from '../client';
import { ROUTES } from '../routes';

const postTo =
  <Body, Reply>(url: string) =>
  (serverUrl: string, data: Body) =>
    sendTo<Reply>({ serverUrl }, { method: 'POST', url, data });

/** The calls made without a current session. */
export const entryCalls = {
  register: postTo<SignInRequest, SignedIn>(ROUTES.register),
  signIn: postTo<SignInRequest, SignedIn>(ROUTES.login),
  requestReset: postTo<{ email: string }, void>(ROUTES.forgot),
  endSession: (credentials: Credentials) =>
    sendTo<void>(credentials, { method: 'POST', url: ROUTES.logout }),
};

export const accountCalls = (send: Send) => ({
  me: (options?: { timeout: number }) =>
    send<User>({ url: ROUTES.me, ...options }),
  setMode: (data: ModeChange) =>
    send<User>({ method: 'PUT', url: ROUTES.mode, data }),
  changePassword: (data: PasswordChange) =>
    send({ method: 'POST', url: ROUTES.password, data }),
  offPeriods: () => send<OffPeriod[]>({ url: ROUTES.offPeriods }),
  offRecap: (id: string) => send<OffRecap>({ url: ROUTES.offPeriod(id) }),
});
