import type { Chores } from './chores';
import type { Database } from './database/database';
import type { HighWaterMarks } from './database/highWaterMarks';
import type { Log } from './log';
import type { SendMail } from './mail';
import type { RateLimit } from './rateLimit';
import type { Settings } from './settings';
import type { Clock } from './time';

/** What the parts of one running server share. */
export interface Context {
  settings: Settings;
  database: Database;
  now: Clock;
  log: Log;
  chores: Chores;
  sendMail: SendMail;
  /** Guesses at passwords and tag IDs, by address. */
  attempts: RateLimit;
  /** When each session was last heard from. */
  sightings: HighWaterMarks<'sessions'>;
  /** The last `seq` that each phone acknowledged. */
  cursors: HighWaterMarks<'phones'>;
}
