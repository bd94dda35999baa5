import { SECOND_MS } from '@sensor-alert/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import { RequestFailure, toFailure } from './failure';

/** Always kept as a pair, so that a token only goes to the server that issued it. */
export interface Credentials {
  serverUrl: string;
  token: string;
}

export interface SessionSource {
  current(): Credentials | null;
  onRejected(): void;
}

const http = axios.create({ timeout: 15 * SECOND_MS });
http.interceptors.response.use(undefined, error => {
  throw toFailure(error);
});

export async function sendTo<Reply>(
  { serverUrl, token }: { serverUrl: string; token?: string },
  request: AxiosRequestConfig,
): Promise<Reply> {
  const { data } = await http.request<Reply>({
    ...request,
    baseURL: serverUrl,
    headers: {
      Authorization: token && `Bearer ${token}`,
      // Else axios labels a POST without a body as a form.
      'Content-Type': request.data ? 'application/json' : false,
    },
  });
  return data;
}

export type Send = <Reply = void>(
  request: AxiosRequestConfig,
) => Promise<Reply>;

/** Sends as the current session. An answer that outlives its session is withheld. */
export function sessionSender(session: SessionSource): Send {
  const signedOut = () => new RequestFailure('You are signed out');

  return async <Reply>(request: AxiosRequestConfig) => {
    const credentials = session.current();
    if (!credentials) {
      throw signedOut();
    }
    const answer = sendTo<Reply>(credentials, request);
    const failure = await answer.then(() => null, toFailure);
    if (session.current() !== credentials) {
      throw signedOut();
    }
    if (failure?.status === 401) {
      session.onRejected();
    }
    return answer;
  };
}
