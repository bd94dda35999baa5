// The real server on in-memory SQLite, with controls for the app's tests.
// Prints its URL, and exits when its standard input closes.
import { resolve } from 'node:path';
import { Database } from '../../src/core/database/database';
import { IN_MEMORY, openSqlite } from '../../src/core/database/sqlite';
import { createLog } from '../../src/core/log';
import { parseSettings } from '../../src/core/settings';
import { AlertServer } from '../../src/server';
import { newTagId, provisionTags } from '../../src/tags/provisioning';
import { addFaults } from './faultPlugin';
import { NO_RATE_LIMITS } from './settings';

const letters = [];
let clockOffsetMs = 0;

const database = await Database.on(openSqlite(IN_MEMORY));
const server = new AlertServer({
  settings: parseSettings({ ...NO_RATE_LIMITS, PORT: process.env.PORT ?? '0' }),
  database,
  log: createLog(),
  webDir: resolve(process.env.WEB_DIR ?? 'dist/web'),
  now: () => Date.now() + clockOffsetMs,
  sendMail: async letter => {
    letters.push(letter);
  },
});

const { listener } = server;
addFaults(listener);
listener.post('/__test/tags', async ({ body = {} }) => {
  const [tag] = await provisionTags(database, [body.id ?? newTagId()], body);
  return tag;
});
listener.post('/__test/clock', async ({ body }) => {
  clockOffsetMs = body.offsetMs;
  return {};
});
listener.post('/__test/drop-streams', async () => {
  server.parts.streams.cutAll();
  return {};
});
listener.post('/__test/ping', async () => {
  server.parts.streams.links.forEach(link =>
    link.socket.send({ type: 'ping' }),
  );
  return {};
});
listener.get('/__test/mail', async () => letters);

await server.start();
process.stdout.write(`${server.url}\n`);
process.stdin.on('end', () => process.exit()).resume();
