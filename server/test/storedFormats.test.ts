import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { databaseFile } from '../src/core/database/sqlite';
import { Session } from './support/client';
import { SQLITE_ONLY } from './support/databases';
import { Phone } from './support/phone';
import { TestServer } from './support/testServer';

const fixture = name => new URL(`fixtures/${name}`, import.meta.url);

test('a database of release 0.1.0 opens whole', SQLITE_ONLY, async t => {
  const stored = JSON.parse(readFileSync(fixture('0.1.0.json'), 'utf8'));
  const server = await TestServer.start(t);
  await server.stop();
  copyFileSync(fixture('0.1.0.db'), databaseFile(server.variables.DATA_DIR));
  server.time = stored.time;
  await server.boot();

  const owner = new Session(server, stored.email, stored.session);
  for (const [path, answer] of Object.entries(stored.answers)) {
    assert.deepEqual(await owner.get(path), answer);
  }
  await server.signIn(stored.email);
  const phone = await new Phone(owner, stored.device).connect();
  const { id, secret } = stored.tag;
  await server.ok('POST', `/ingest/${id}`, { contact: 'OPEN' }, secret);
  await phone.hear(2);
  assert.deepEqual(phone.titles, ['Back door: CLOSED', 'Back door: OPEN']);
});
