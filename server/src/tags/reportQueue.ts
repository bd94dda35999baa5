import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND_MS, type TagReport } from '@sensor-alert/contract';
import type { Context } from '../core/context';
import { isRefusedRow } from '../core/database/errorCodes';
import { RateLimit } from '../core/rateLimit';
import { Refusal } from '../core/refusal';
import { hashSecret } from '../core/secrets';
import { Ledger } from './ledger';
import type { OfflineWatch } from './offlineWatch';
import { keyOfTypedId } from './tagRows';
import { takeNewReadings } from './takenReadings';

const REPORTS_PER_COMMIT = 256;
/** Past this, the database is not keeping up, and tags are better off retrying. */
const MOST_WAITING = 20_000;

interface Waiting {
  tagKey: string;
  secretHash: string;
  report: TagReport;
  receivedAt: number;
  /** Called once, with nothing when the report is on disk. */
  answer: (refusal?: Refusal) => void;
}

const unavailable = () =>
  new Refusal('UNAVAILABLE', 'The report was not stored. Send it again', {
    retryAfterMs: SECOND_MS,
  });

/** Commits the reports that arrive together in one transaction, and so with one disk sync. */
export class ReportQueue {
  readonly rate: RateLimit;
  private readonly waiting: Waiting[] = [];
  private draining: Promise<void> | null = null;

  constructor(
    private readonly context: Context,
    private readonly offlineWatch: OfflineWatch,
  ) {
    const perMinute = context.settings.TAG_REPORTS_PER_MINUTE;
    this.rate = new RateLimit(perMinute, 'reports from this tag');
  }

  add(
    tagId: string,
    secret: string,
    report: TagReport,
    answer: Waiting['answer'],
  ) {
    if (this.waiting.length >= MOST_WAITING) {
      return answer(unavailable());
    }
    this.waiting.push({
      tagKey: keyOfTypedId(tagId),
      secretHash: hashSecret(secret),
      report,
      receivedAt: this.context.now(),
      answer,
    });
    this.draining ??= this.drain();
  }

  async settled() {
    await this.draining;
  }

  private async drain() {
    do {
      await nextTurn();
      await this.commit(this.waiting.splice(0, REPORTS_PER_COMMIT));
    } while (this.waiting.length > 0);
    this.draining = null;
  }

  private async commit(group: Waiting[]) {
    const { database, now, log } = this.context;
    let refusals: (Refusal | undefined)[];
    try {
      refusals = await database.transact(async transaction => {
        const tagKeys = group.map(({ tagKey }) => tagKey);
        const ledger = await Ledger.open(transaction, tagKeys, now);
        const outcomes = group.map(waiting => this.record(ledger, waiting));
        await ledger.save();
        return outcomes;
      });
    } catch (err) {
      if (isRefusedRow(err) && group.length > 1) {
        for (const waiting of group) {
          await this.commit([waiting]);
        }
        return;
      }
      log.error({ err, reports: group.length }, 'Could not store reports');
      if (!isRefusedRow(err)) {
        this.offlineWatch.restartGrace();
      }
      refusals = group.map(unavailable);
    }
    group.forEach(({ answer }, index) => answer(refusals[index]));
  }

  private record(ledger: Ledger, waiting: Waiting) {
    const { tagKey, secretHash, report, receivedAt } = waiting;
    const tag = ledger.tags.get(tagKey);
    if (tag?.secret_hash !== secretHash) {
      return new Refusal('UNAUTHORIZED', 'Unknown tag or wrong secret');
    }
    const refusal = this.rate.spend(tagKey, receivedAt);
    if (refusal) {
      return refusal;
    }
    if ('readings' in report) {
      const { fresh, takenSeqs } = takeNewReadings(tag.taken_seqs, report);
      tag.taken_seqs = takenSeqs;
      // A retry brings no reading, but does show that the tag is alive.
      for (const reading of fresh.length > 0 ? fresh : [{}]) {
        ledger.observe(tag, reading, receivedAt);
      }
    } else {
      ledger.observe(tag, report, receivedAt);
    }
    if (tag.offline_check_at === null) {
      ledger.scheduleOfflineCheck(tag, receivedAt + tag.offline_after_ms);
    }
  }
}
