import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  SECOND_MS,
  type ModeChange,
  type PushingMode,
} from '@sensor-alert/contract';
import { lockAccount, reviseAccount, toUser } from '../accounts/accountRows';
import { chunks } from '../core/chunks';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database/database';
import type { AccountRow, SessionRow } from '../core/database/tables';
import { newId } from '../core/secrets';
import { currentOffPeriod } from './offPeriods';

const reviseMode = (
  transaction: Transaction,
  account: AccountRow,
  changes: Partial<AccountRow>,
) =>
  reviseAccount(transaction, account, {
    ...changes,
    mode_version: account.mode_version + 1,
  });

/** Switches to a mode that pushes, and closes the Off period if there is one. */
async function switchOn(
  transaction: Transaction,
  account: AccountRow,
  mode: PushingMode,
  time: number,
) {
  const period = await currentOffPeriod(transaction.queries, account, time);
  await transaction.insertRows('off_periods', period ? [period] : []);
  await reviseMode(transaction, account, {
    alert_mode: mode,
    pushing_mode: mode,
    resume_at: null,
    off_period_id: null,
    off_started_at: null,
    off_started_by: null,
    withdrawn_seq: period?.through_seq ?? account.withdrawn_seq,
  });
}

/**
 * Whatever acts on a locked account's mode calls this first, so that the timer
 * holds to the millisecond whenever its chore gets round to it.
 */
export async function endOffIfDue(
  transaction: Transaction,
  account: AccountRow,
  now: number,
) {
  if (account.resume_at !== null && account.resume_at <= now) {
    await switchOn(
      transaction,
      account,
      account.pushing_mode,
      account.resume_at,
    );
  }
}

export const setMode = (
  context: Context,
  session: SessionRow,
  { alertMode, offForSeconds }: ModeChange,
) =>
  context.database.transact(async transaction => {
    const account = await lockAccount(transaction, session.account_id);
    const now = context.now();
    await endOffIfDue(transaction, account, now);
    if (alertMode === 'OFF') {
      await reviseMode(transaction, account, {
        resume_at: offForSeconds ? now + offForSeconds * SECOND_MS : null,
        ...(account.alert_mode !== 'OFF' && {
          alert_mode: 'OFF',
          off_period_id: newId(),
          off_started_at: now,
          off_started_by: session.device_name,
          withdrawn_seq: account.last_seq,
        }),
      });
    } else {
      await switchOn(transaction, account, alertMode, now);
    }
    return toUser(account);
  });

/** Many households pick the same morning hour. */
const TIMERS_PER_COMMIT = 100;

export async function endDueOffPeriods({ database, now }: Context) {
  const due = await database.queries
    .selectFrom('accounts')
    .select('id')
    .where('resume_at', '<=', now())
    .execute();
  const accountIds = due.map(({ id }) => id);
  for (const ids of chunks(accountIds, TIMERS_PER_COMMIT)) {
    await database.transact(async transaction => {
      for (const account of await transaction.lockRows('accounts', ids)) {
        await endOffIfDue(transaction, account, now());
      }
    });
    await nextTurn();
  }
}
