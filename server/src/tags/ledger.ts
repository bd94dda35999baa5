import { endOffIfDue } from '../alerts/modes';
import { openMsInOff } from '../alerts/offPeriods';
import { markStale } from '../alerts/phones';
import type { News, Transaction } from '../core/database/database';
import type { TagRow, TagState } from '../core/database/tables';
import { statusOfState } from './tagRows';
import { NEVER_REPORTED, transition, type Observation } from './transition';

const REPORTED_COLUMNS = [
  ...(Object.keys(NEVER_REPORTED) as (keyof TagState)[]),
  'taken_seqs',
  'revision',
] as const;

/**
 * Records what a group of tags observed, in one transaction: new states, events
 * stamped with each owner's mode, and the news for their phones.
 */
export class Ledger {
  private readonly changedTags = new Set<TagRow>();
  private readonly rescheduledTags = new Set<TagRow>();
  private readonly recolouredAccounts = new Set<News>();

  private constructor(
    private readonly transaction: Transaction,
    /** The locked tags, by match key. */
    readonly tags: Map<string, TagRow>,
    private readonly newsByAccount: Map<string | null, News>,
  ) {}

  static async open(
    transaction: Transaction,
    tagKeys: string[],
    clock: () => number,
  ) {
    const tags = await transaction.lockRows('tags', tagKeys);
    const ownerIds = tags.map(tag => tag.owner_id).filter(id => id !== null);
    const accounts = await transaction.lockRows('accounts', ownerIds);
    const now = clock();
    for (const account of accounts.filter(each => each.resume_at !== null)) {
      await endOffIfDue(transaction, account, now);
    }
    return new Ledger(
      transaction,
      new Map(tags.map(tag => [tag.match_key, tag])),
      new Map(
        accounts.map(account => [
          account.id,
          { account, events: [], tags: [] },
        ]),
      ),
    );
  }

  observe(tag: TagRow, observation: Observation, now: number) {
    const { state, events, occurredAt } = transition(tag, observation, now);
    const news = this.newsByAccount.get(tag.owner_id);
    if (news) {
      const { account } = news;
      for (const { status, reason } of events) {
        const isClosing = reason === 'CONTACT' && status === 'CLOSED';
        news.events.push({
          account_id: account.id,
          seq: ++account.last_seq,
          tag_id: tag.id,
          status,
          reason,
          occurred_at: occurredAt,
          alert_mode: account.alert_mode,
          off_open_ms: isClosing ? openMsInOff(account, tag, occurredAt) : 0,
        });
      }
      if (events.length > 0 && !news.tags.includes(tag)) {
        news.tags.push(tag);
      }
      // A battery between the two thresholds changes the colour with no event.
      if (events.length === 0 && statusOfState(state) !== statusOfState(tag)) {
        this.recolouredAccounts.add(news);
      }
    } else {
      // An unclaimed tag records no event that later ones would have to follow.
      state.last_event_at = tag.last_event_at;
    }
    Object.assign(tag, state);
    tag.revision++;
    this.changedTags.add(tag);
  }

  scheduleOfflineCheck(tag: TagRow, time: number | null) {
    tag.offline_check_at = time;
    this.rescheduledTags.add(tag);
  }

  async save() {
    const { transaction } = this;
    const allNews = [...this.newsByAccount.values()].filter(
      news => news.events.length > 0,
    );
    await transaction.updateRows('tags', REPORTED_COLUMNS, [
      ...this.changedTags,
    ]);
    await transaction.updateRows(
      'tags',
      ['offline_check_at'],
      [...this.rescheduledTags],
    );
    await transaction.insertRows(
      'events',
      allNews.flatMap(news => news.events),
    );
    await transaction.updateRows(
      'accounts',
      ['last_seq'],
      allNews.map(news => news.account),
    );
    for (const { account } of this.recolouredAccounts) {
      await markStale(transaction, account, 'tags');
    }
    allNews.forEach(news => transaction.announce(news));
  }
}
