import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND_MS, type TagReport } from '@sensor-alert/contract';
import type { Context } from '../core/context';
import { isRefusedRow } from '../core/database/errorCodes';
import { RateLimit } from '../core/rateLimit';
import { Refusal } from '../core/refusal';
import { hashSecret } from '../core/secrets';
import type { OfflineWatch } from './offlineWatch';
import { recordGroup, type Arrival } from './recording';
import type { RecordingThread } from './recordingThread';
import { keyOfTypedId } from './tagRows';

const REPORTS_PER_COMMIT = 256;
const LONGEST_GATHER_MS = 8;
/** Past this, the database is not keeping up, and tags are better off retrying. */
const MOST_WAITING = 20_000;

interface Waiting {
  arrival: Arrival;
  /** With the secret in it, a stranger cannot use up a tag's rate. */
  rateKey: string;
  overRate: Refusal | undefined;
  /** Called once, with nothing when the report is on disk. */
  answer: (refusal?: Refusal) => void;
}

const unavailable = () =>
  new Refusal('UNAVAILABLE', 'The report was not stored. Send it again', {
    retryAfterMs: SECOND_MS,
  });

const unauthorized = () =>
  new Refusal('UNAUTHORIZED', 'Unknown tag or wrong secret');

/** Commits the reports that arrive together in one transaction, and so with one disk sync. */
export class ReportQueue {
  readonly rate: RateLimit;
  private readonly waiting: Waiting[] = [];
  private draining: Promise<void> | null = null;

  constructor(
    private readonly context: Context,
    private readonly offlineWatch: OfflineWatch,
    readonly thread: RecordingThread | null,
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
    const tagKey = keyOfTypedId(tagId);
    const secretHash = hashSecret(secret);
    const receivedAt = this.context.now();
    const rateKey = tagKey + secretHash;
    const overRate = this.rate.spend(rateKey, receivedAt);
    this.waiting.push({
      arrival: {
        tagKey,
        secretHash,
        report: overRate ? null : report,
        receivedAt,
      },
      rateKey,
      overRate,
      answer,
    });
    this.draining ??= this.drain();
  }

  async settled() {
    await this.draining;
  }

  /**
   * Waits for a turn that brings no report. Node accepts one connection a turn, so
   * tags that connect anew would otherwise each get a disk sync of their own.
   */
  private async gather() {
    const until = performance.now() + LONGEST_GATHER_MS;
    let count;
    // The first wait may end with the turn that is under way.
    await nextTurn();
    do {
      count = this.waiting.length;
      await nextTurn();
    } while (this.waiting.length > count && performance.now() < until);
  }

  private async drain() {
    const { waiting } = this;
    let beingAnswered = 0;
    await this.gather();
    while (waiting.length > 0) {
      const thread = this.thread?.takesOver(waiting.length)
        ? this.thread
        : null;
      // Half of those under way, so that each thread always has a group to work on.
      const share = thread
        ? Math.ceil((waiting.length + beingAnswered) / 2)
        : waiting.length;
      const group = waiting.splice(0, Math.min(share, REPORTS_PER_COMMIT));
      await this.commit(group, thread);
      beingAnswered = group.length;
      if (!thread || waiting.length === 0) {
        await this.gather();
      }
    }
    this.draining = null;
  }

  private async commit(group: Waiting[], thread: RecordingThread | null) {
    const { database, now, log } = this.context;
    const arrivals = group.map(({ arrival }) => arrival);
    const onStored = (areGenuine: boolean[]) =>
      group.forEach((waiting, index) =>
        areGenuine[index]
          ? waiting.answer(waiting.overRate)
          : this.turnDown(waiting, unauthorized()),
      );
    try {
      await (thread?.record(arrivals, onStored) ??
        recordGroup(database, now, arrivals).then(onStored));
    } catch (err) {
      if (isRefusedRow(err) && group.length > 1) {
        for (const waiting of group) {
          await this.commit([waiting], null);
        }
        return;
      }
      log.error({ err, reports: group.length }, 'Could not store reports');
      if (!isRefusedRow(err)) {
        this.offlineWatch.restartGrace();
      }
      group.forEach(waiting => this.turnDown(waiting, unavailable()));
    }
  }

  /** Only a secret that was found right is worth a place in memory. */
  private turnDown({ rateKey, answer }: Waiting, refusal: Refusal) {
    this.rate.forget(rateKey);
    answer(refusal);
  }
}
