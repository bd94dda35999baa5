import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Context } from '../core/context';
import type { TagRow } from '../core/database/tables';
import { Ledger } from './ledger';

const TAGS_PER_COMMIT = 256;

/** Notices tags that have stopped reporting. */
export class OfflineWatch {
  private listeningSince: number;

  constructor(private readonly context: Context) {
    this.listeningSince = context.now();
  }

  /** Silence is not a tag's fault while the server could not store its reports. */
  restartGrace() {
    this.listeningSince = this.context.now();
  }

  async check() {
    try {
      while ((await this.checkGroup()) === TAGS_PER_COMMIT) {
        await nextTurn();
      }
    } catch (error) {
      this.restartGrace();
      throw error;
    }
  }

  private async checkGroup() {
    const { database, now } = this.context;
    const due = await database.queries
      .selectFrom('tags')
      .select('match_key')
      .where('offline_check_at', '<', now())
      .orderBy('offline_check_at')
      .limit(TAGS_PER_COMMIT)
      .execute();
    const tagKeys = due.map(tag => tag.match_key);
    if (tagKeys.length > 0) {
      await database.transact(async transaction => {
        const ledger = await Ledger.open(transaction, tagKeys, now);
        ledger.tags.forEach(tag => this.judge(ledger, tag, now()));
        await ledger.save();
      });
    }
    return tagKeys.length;
  }

  private judge(ledger: Ledger, tag: TagRow, now: number) {
    const deadline = Math.max(
      (tag.last_seen_at ?? 0) + tag.offline_after_ms,
      this.listeningSince + Math.ceil(tag.offline_after_ms / 2),
    );
    if (now > deadline) {
      ledger.observe(tag, 'silence', now);
    }
    ledger.scheduleOfflineCheck(tag, tag.offline ? null : deadline);
  }
}
