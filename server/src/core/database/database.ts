import { mkdirSync } from 'node:fs';
import type { Log } from '../log';
import type { Settings } from '../settings';
import type { BulkRows, Engine, Queries } from './engine';
import { isDeadlock } from './errorCodes';
import { migrate } from './migrations';
import { databaseFile, openSqlite } from './sqlite';
import type { AccountRow, EventRow, TagRow } from './tables';

/** What one commit did to one account. */
export interface News {
  account: AccountRow;
  events: EventRow[];
  tags: TagRow[];
}

export interface Transaction extends BulkRows {
  queries: Queries;
  /** Passes the news to the account's streams once, and only if, this commits. */
  announce(news: News): void;
}

const DEADLOCK_RETRIES = 3;

export class Database {
  /** For reads. Inside a transaction use its own, or SQLite waits for itself. */
  readonly queries: Queries;
  onNews: (news: News) => void = () => {};

  constructor(readonly engine: Engine) {
    this.queries = engine.queries;
  }

  static async on(engine: Engine) {
    try {
      await migrate(engine);
    } catch (error) {
      await engine.close();
      throw error;
    }
    return new Database(engine);
  }

  static async open({ DATABASE_URL, DATA_DIR }: Settings, log: Log) {
    try {
      if (DATABASE_URL) {
        const { openPostgres } = await import('./postgres');
        return await Database.on(openPostgres(DATABASE_URL, log));
      }
      mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
      return await Database.on(openSqlite(databaseFile(DATA_DIR)));
    } catch (cause) {
      const setting = DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
      throw new Error(`${setting}: cannot open the database`, { cause });
    }
  }

  /** Resolves once the work is on disk. After a deadlock, the work runs again. */
  async transact<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    retries = DEADLOCK_RETRIES,
  ): Promise<Result> {
    const announced = new Map<string, News>();
    let result: Result;
    try {
      result = await this.queries.transaction().execute(async queries => {
        const outcome = await work({
          queries,
          announce: news => announced.set(news.account.id, news),
          ...this.engine.bulkRows(queries),
        });
        await this.engine.peers?.tell(queries, [...announced.keys()]);
        return outcome;
      });
    } catch (error) {
      if (retries > 0 && isDeadlock(error)) {
        return this.transact(work, retries - 1);
      }
      throw error;
    }
    announced.forEach(news => this.onNews(news));
    return result;
  }

  close() {
    return this.engine.close();
  }
}
