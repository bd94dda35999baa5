import {
  NEW_ACCOUNT_MODE,
  type SignedIn,
  type SignInRequest,
  type SignUpRequest,
} from '@sensor-alert/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database/database';
import type { Queries } from '../core/database/engine';
import type { AccountRow } from '../core/database/tables';
import { Refusal } from '../core/refusal';
import { newId } from '../core/secrets';
import { isoTime } from '../core/time';
import { lockAccount, toUser } from './accountRows';
import { hashPassword, matchesPassword } from './passwordHashes';
import { startSession } from './sessions';

export const newAccountRow = (email: string, now: number): AccountRow => ({
  id: newId(),
  email,
  created_at: now,
  alert_mode: NEW_ACCOUNT_MODE,
  mode_version: 0,
  pushing_mode: NEW_ACCOUNT_MODE,
  resume_at: null,
  off_period_id: null,
  off_started_at: null,
  off_started_by: null,
  last_seq: 0,
  withdrawn_seq: 0,
  revision: 0,
});

const admit = async (
  context: Context,
  transaction: Transaction,
  account: AccountRow,
  deviceName: string | undefined,
): Promise<SignedIn> => ({
  token: await startSession(context, transaction, account, deviceName),
  user: toUser(account),
  signedInAt: isoTime(context.now()),
});

export async function signUp(
  context: Context,
  { email, password, deviceName }: SignUpRequest,
): Promise<SignedIn> {
  const hash = await hashPassword(password);
  return context.database.transact(async transaction => {
    const account = await transaction.queries
      .insertInto('accounts')
      .values(newAccountRow(email, context.now()))
      .onConflict(conflict => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!account) {
      throw new Refusal('EMAIL_TAKEN', 'That email already has an account');
    }
    await transaction.insertRows('passwords', [
      { account_id: account.id, hash },
    ]);
    return admit(context, transaction, account, deviceName);
  });
}

const passwordFor = (queries: Queries, email: string) =>
  queries
    .selectFrom('accounts')
    .innerJoin('passwords', 'passwords.account_id', 'accounts.id')
    .select(['account_id', 'hash'])
    .where('email', '=', email)
    .executeTakeFirst();

const wrongCredentials = () =>
  new Refusal('WRONG_CREDENTIALS', 'Wrong email or password');

export async function signIn(
  context: Context,
  { email, password, deviceName }: SignInRequest,
): Promise<SignedIn> {
  const stored = await passwordFor(context.database.queries, email);
  if (!(await matchesPassword(password, stored?.hash)) || !stored) {
    throw wrongCredentials();
  }
  return context.database.transact(async transaction => {
    const account = await lockAccount(transaction, stored.account_id);
    // A password that was changed while it was being checked opens no session.
    if ((await passwordFor(transaction.queries, email))?.hash !== stored.hash) {
      throw wrongCredentials();
    }
    return admit(context, transaction, account, deviceName);
  });
}
