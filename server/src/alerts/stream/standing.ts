import type { Queries } from '../../core/database/engine';

/**
 * A phone's account and registration in one snapshot. Nothing comes back once the
 * session has ended, and `phone_id` is null when the phone is not registered to it.
 */
export const readStanding = (
  queries: Queries,
  sessionHash: string,
  tokenHash: string,
) =>
  queries
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .leftJoin('phones', join =>
      join
        .onRef('phones.session_hash', '=', 'sessions.token_hash')
        .on('phones.token_hash', '=', tokenHash),
    )
    .selectAll('accounts')
    .select([
      'last_seen_at',
      'phones.id as phone_id',
      'acked_seq',
      'tags_changes',
      'plans_changes',
      'test_pushes',
    ])
    .where('sessions.token_hash', '=', sessionHash)
    .executeTakeFirst();

export type Standing = NonNullable<Awaited<ReturnType<typeof readStanding>>>;
