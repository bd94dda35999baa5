import { HOUR_MS } from '@sensor-alert/contract';
import type { Context } from '../core/context';
import type { Queries } from '../core/database/engine';
import { Refusal } from '../core/refusal';
import { hashSecret, newSecret } from '../core/secrets';
import { publicUrl } from '../core/settings';
import { lockAccount } from './accountRows';
import { storePassword } from './passwordChange';
import { hashPassword } from './passwordHashes';
import { endSessions } from './sessions';

export const RESET_PAGE_PATH = '/reset-password';

export async function mailResetLink(context: Context, email: string) {
  const { queries } = context.database;
  const account = await queries
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!account) {
    return;
  }
  const token = newSecret(16);
  await queries
    .insertInto('reset_links')
    .values({
      token_hash: hashSecret(token),
      account_id: account.id,
      expires_at: context.now() + HOUR_MS,
    })
    .execute();
  await context.sendMail({
    to: email,
    subject: 'Reset your Sensor Alert password',
    text: [
      'Open this link to choose a new password. It works once, for an hour.',
      `${publicUrl(context.settings)}${RESET_PAGE_PATH}?token=${token}`,
      'If you did not ask for it, do nothing: your password stays as it is.',
    ].join('\n\n'),
  });
}

export async function accountToReset(
  queries: Queries,
  token: string,
  now: number,
) {
  const link = await queries
    .selectFrom('reset_links')
    .select('account_id')
    .where('token_hash', '=', hashSecret(token))
    .where('expires_at', '>', now)
    .executeTakeFirst();
  if (!link) {
    throw new Refusal(
      'RESET_LINK_EXPIRED',
      'This link has been used or has expired. Ask for a new one in the app',
    );
  }
  return link.account_id;
}

export async function redeemResetLink(
  { database, now }: Context,
  { token, newPassword }: { token: string; newPassword: string },
) {
  const accountId = await accountToReset(database.queries, token, now());
  const hash = await hashPassword(newPassword);
  await database.transact(async transaction => {
    const account = await lockAccount(transaction, accountId);
    // Again, under the lock: two requests may have brought the same link.
    await accountToReset(transaction.queries, token, now());
    await storePassword(transaction, accountId, hash);
    await endSessions(transaction, account, 'all');
  });
}

export async function purgeExpiredResetLinks({ database, now }: Context) {
  await database.queries
    .deleteFrom('reset_links')
    .where('expires_at', '<=', now())
    .execute();
}
