import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** With this set, the same tests run on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const SQLITE_ONLY = { skip: POSTGRES_URL && 'about SQLite' };

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'sensor-alert-'));

async function runSql(connectionString, sql) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Settings for an empty database of its own. */
export async function emptyStorage(postgresUrl = POSTGRES_URL) {
  const DATA_DIR = scratchFolder();
  const removeFolder = () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) {
    return { settings: { DATA_DIR }, remove: removeFolder };
  }
  const name = `test_${randomBytes(6).toString('hex')}`;
  await runSql(postgresUrl, `create database ${name}`);
  const url = Object.assign(new URL(postgresUrl), { pathname: name });
  return {
    settings: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      removeFolder();
      await runSql(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
