import { execFileSync } from 'node:child_process';
import { chownSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from './databases';
import { freePort } from './serverProcess';

/** The folder of initdb and pg_ctl. */
export const POSTGRES_BIN = process.env.POSTGRES_BIN;

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const idOf = flag => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
}

/** A throwaway PostgreSQL on loopback. */
export async function startCluster() {
  const folder = scratchFolder();
  const user = unprivilegedUser();
  if (user) {
    chownSync(folder, user.uid, user.gid);
  }
  const port = await freePort();
  const run = (program, ...args) =>
    execFileSync(join(POSTGRES_BIN, program), ['-D', 'data', ...args], {
      cwd: folder,
      stdio: 'ignore',
      ...user,
    });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
  const cluster = {
    url: `postgres://tester@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', '-o', options, '-l', 'log', 'start'),
    crash: () => run('pg_ctl', '-m', 'immediate', 'stop'),
    remove() {
      cluster.crash();
      rmSync(folder, { recursive: true });
    },
  };
  run('initdb', '-U', 'tester', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  cluster.start();
  return cluster;
}
