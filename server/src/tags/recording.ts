import type { TagReport } from '@sensor-alert/contract';
import type { Database } from '../core/database/database';
import type { TagRow } from '../core/database/tables';
import type { Clock } from '../core/time';
import { Ledger } from './ledger';
import { takeNewReadings } from './takenReadings';

/** A report as it came in. */
export interface Arrival {
  tagKey: string;
  secretHash: string;
  /** Null for one past its tag's rate, of which only the secret is checked. */
  report: TagReport | null;
  receivedAt: number;
}

function take(ledger: Ledger, tag: TagRow, report: TagReport, time: number) {
  if ('readings' in report) {
    const { fresh, takenSeqs } = takeNewReadings(tag.taken_seqs, report);
    tag.taken_seqs = takenSeqs;
    // A retry brings no reading, but does show that the tag is alive.
    for (const reading of fresh.length > 0 ? fresh : [{}]) {
      ledger.observe(tag, reading, time);
    }
  } else {
    ledger.observe(tag, report, time);
  }
  if (tag.offline_check_at === null) {
    ledger.scheduleOfflineCheck(tag, time + tag.offline_after_ms);
  }
}

/** Resolves at the commit, with whether each arrival had its tag's secret. */
export const recordGroup = (database: Database, now: Clock, group: Arrival[]) =>
  database.transact(async transaction => {
    const tagKeys = group.map(({ tagKey }) => tagKey);
    const ledger = await Ledger.open(transaction, tagKeys, now);
    const areGenuine = group.map(
      ({ tagKey, secretHash, report, receivedAt }) => {
        const tag = ledger.tags.get(tagKey);
        const isGenuine = tag?.secret_hash === secretHash;
        if (isGenuine && report) {
          take(ledger, tag, report, receivedAt);
        }
        return isGenuine;
      },
    );
    await ledger.save();
    return areGenuine;
  });
