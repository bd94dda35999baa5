import type { PasswordChange } from '@sensor-alert/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database/database';
import type { Queries } from '../core/database/engine';
import type { SessionRow } from '../core/database/tables';
import { Refusal } from '../core/refusal';
import { lockAccount } from './accountRows';
import { hashPassword, matchesPassword } from './passwordHashes';
import { endSessions } from './sessions';

/** Reset links that were sent for the old password end with it. */
export async function storePassword(
  { queries }: Transaction,
  accountId: string,
  hash: string,
) {
  await queries
    .updateTable('passwords')
    .set({ hash })
    .where('account_id', '=', accountId)
    .execute();
  await queries
    .deleteFrom('reset_links')
    .where('account_id', '=', accountId)
    .execute();
}

async function storedHash(queries: Queries, accountId: string) {
  const { hash } = await queries
    .selectFrom('passwords')
    .select('hash')
    .where('account_id', '=', accountId)
    .executeTakeFirstOrThrow();
  return hash;
}

const wrongPassword = () =>
  new Refusal('WRONG_PASSWORD', 'The current password is wrong');

export async function changePassword(
  { database }: Context,
  { account_id: accountId, token_hash: sessionHash }: SessionRow,
  { currentPassword, newPassword }: PasswordChange,
) {
  const currentHash = await storedHash(database.queries, accountId);
  if (!(await matchesPassword(currentPassword, currentHash))) {
    throw wrongPassword();
  }
  const newHash = await hashPassword(newPassword);
  await database.transact(async transaction => {
    const account = await lockAccount(transaction, accountId);
    if ((await storedHash(transaction.queries, accountId)) !== currentHash) {
      throw wrongPassword();
    }
    await storePassword(transaction, accountId, newHash);
    await endSessions(transaction, account, { except: sessionHash });
  });
}
