import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Context } from '../core/context';
import type { SessionRow } from '../core/database/tables';
import { bearerOf, type Routes } from '../core/http/listener';
import { authenticate } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSession`. */
    session: SessionRow;
  }
}

export function requireSession(routes: Routes, context: Context) {
  routes.decorateRequest('session');
  routes.addHook('onRequest', async request => {
    const token = bearerOf(request.headers.authorization);
    request.session = await authenticate(context, token);
  });
}

/** One household or visitor holds a whole /64 of IPv6 addresses. */
function networkOf(ip: string) {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/** For routes at which a password, a token or a tag's ID could be guessed. */
export const countAttempt =
  ({ attempts, now }: Context) =>
  async (request: FastifyRequest) => {
    const refusal = attempts.spend(networkOf(request.ip), now());
    if (refusal) {
      throw refusal;
    }
  };
