import { closeSync, existsSync, openSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { databaseFile } from '../core/database/sqlite';
import { loadSettings } from '../core/settings';
import { say } from './terminal';

export function backup(file: string) {
  const { DATA_DIR, DATABASE_URL } = loadSettings();
  if (DATABASE_URL) {
    throw new Error('DATABASE_URL is set: back PostgreSQL up with pg_dump');
  }
  const source = databaseFile(DATA_DIR);
  if (!existsSync(source)) {
    throw new Error(`DATA_DIR: There is no database at ${source}`);
  }
  if (existsSync(file)) {
    throw new Error(`${file} exists. Name a new file`);
  }

  // An interrupted backup must never look like a whole one.
  const unfinished = `${file}.${process.pid}.part`;
  const connection = new Sqlite(source);
  try {
    closeSync(openSync(unfinished, 'wx', 0o600));
    // Reads one snapshot. SQLite's backup API would start again at each new report.
    connection.pragma('synchronous = FULL');
    connection.prepare('vacuum into ?').run(unfinished);
    renameSync(unfinished, file);
  } catch (cause) {
    rmSync(unfinished, { force: true });
    throw new Error(`Cannot write ${file}`, { cause });
  } finally {
    connection.close();
  }
  say(`Wrote ${file}`);
}
