import * as z from 'zod/mini';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Routes } from './listener';

export function healthRoutes(routes: Routes, { database }: Context) {
  const response = { 200: z.object({ status: z.literal('ok') }) };
  routes.get(
    '/health',
    { schema: { tags: ['Server'], security: [], response } },
    async () => {
      try {
        await database.queries
          .selectFrom('accounts')
          .select('id')
          .limit(1)
          .execute();
      } catch {
        throw new Refusal('UNAVAILABLE', 'The database does not answer');
      }
      return { status: 'ok' as const };
    },
  );
}
