import { Database } from '../core/database/database';
import { createLog } from '../core/log';
import type { Settings } from '../core/settings';

export async function withDatabase<Result>(
  settings: Settings,
  work: (database: Database) => Promise<Result>,
) {
  const database = await Database.open(settings, createLog());
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
