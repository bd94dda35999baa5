// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { POSTGRES_BIN, startCluster } from './postgresCluster';

if (!POSTGRES_BIN) {
  throw new Error('Set POSTGRES_BIN to the folder of initdb and pg_ctl');
}
const [command, ...args] = process.argv.slice(2);
const cluster = await startCluster();
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
const { status } = spawnSync(command, args, { stdio: 'inherit', env });
cluster.remove();
process.exit(status ?? 1);
