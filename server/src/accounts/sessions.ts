import { DAY_MS, LIMITS } from '@sensor-alert/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database/database';
import type { AccountRow, SessionRow } from '../core/database/tables';
import { Refusal } from '../core/refusal';
import { hashSecret, newSecret } from '../core/secrets';
import { lockAccount, reviseAccount } from './accountRows';

const SESSION_IDLE_MS = 90 * DAY_MS;

export const sessionEnded = () =>
  new Refusal('UNAUTHORIZED', 'Your session has ended. Sign in again');

type Sighted = Pick<SessionRow, 'token_hash' | 'last_seen_at'>;

export const lastSeenAt = ({ sightings }: Context, session: Sighted) =>
  Math.max(session.last_seen_at, sightings.unsavedValue(session.token_hash));

/** Notes that the session was heard from, unless it has expired. */
export function keepAlive(context: Context, session: Sighted) {
  const now = context.now();
  const isLive = now - lastSeenAt(context, session) < SESSION_IDLE_MS;
  if (isLive) {
    context.sightings.raise(session.token_hash, now);
  }
  return isLive;
}

export async function authenticate(context: Context, token: string) {
  const session = await context.database.queries
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', hashSecret(token))
    .executeTakeFirst();
  if (!session || !keepAlive(context, session)) {
    throw sessionEnded();
  }
  return session;
}

/** Ends sessions of a locked account, and with them their push registrations and streams. */
export async function endSessions(
  transaction: Transaction,
  account: AccountRow,
  which: { only: string } | { except: string } | 'all',
) {
  let sessions = transaction.queries
    .deleteFrom('sessions')
    .where('account_id', '=', account.id);
  if (which !== 'all') {
    sessions =
      'only' in which
        ? sessions.where('token_hash', '=', which.only)
        : sessions.where('token_hash', '!=', which.except);
  }
  await sessions.execute();
  await reviseAccount(transaction, account);
}

async function makeRoomForSession(
  context: Context,
  transaction: Transaction,
  account: AccountRow,
) {
  const sessions = await transaction.queries
    .selectFrom('sessions')
    .leftJoin('phones', 'phones.session_hash', 'sessions.token_hash')
    .select(({ fn }) => [
      'sessions.token_hash',
      'last_seen_at',
      fn.count<number>('phones.id').as('phones'),
    ])
    .where('sessions.account_id', '=', account.id)
    .groupBy(['sessions.token_hash', 'last_seen_at'])
    .execute();
  // A script that signs in again and again must not push out a phone that waits for alerts.
  const [leastMissed] = sessions.sort(
    (a, b) =>
      Math.sign(a.phones) - Math.sign(b.phones) ||
      lastSeenAt(context, a) - lastSeenAt(context, b),
  );
  if (leastMissed && sessions.length >= LIMITS.phonesPerAccount) {
    await endSessions(transaction, account, { only: leastMissed.token_hash });
  }
}

export async function startSession(
  context: Context,
  transaction: Transaction,
  account: AccountRow,
  deviceName: string | undefined,
) {
  await makeRoomForSession(context, transaction, account);
  const token = newSecret();
  await transaction.insertRows('sessions', [
    {
      token_hash: hashSecret(token),
      account_id: account.id,
      device_name: deviceName ?? null,
      last_seen_at: context.now(),
    },
  ]);
  return token;
}

export const signOut = ({ database }: Context, session: SessionRow) =>
  database.transact(async transaction => {
    const account = await lockAccount(transaction, session.account_id);
    await endSessions(transaction, account, { only: session.token_hash });
  });

export async function purgeIdleSessions(context: Context) {
  await context.sightings.save();
  await context.database.queries
    .deleteFrom('sessions')
    .where('last_seen_at', '<=', context.now() - SESSION_IDLE_MS)
    .execute();
}
