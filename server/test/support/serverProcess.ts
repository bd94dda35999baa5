import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { Client } from './client';
import { emptyStorage } from './databases';
import { NO_RATE_LIMITS } from './settings';
import { until } from './waiting';

const BUILT_CLI = fileURLToPath(
  new URL('../../../dist/sensor-alert.js', import.meta.url),
);

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts the built command. `stdout` and `stderr` grow as it prints. */
export function startCli(
  args,
  { env = {}, cwd, cli = BUILT_CLI, launcher = [] },
) {
  const [command, ...words] = [...launcher, process.execPath, cli, ...args];
  const child = spawn(command, words, {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  const run = { child, stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', text => (run.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (run.stderr += text));
  run.ended = once(child, 'close').then(([code]) => ({ ...run, code }));
  return run;
}

export function runCli(args, { input = '', ...options }) {
  const run = startCli(args, options);
  run.child.stdin.on('error', () => {}).end(input);
  return run.ended;
}

/** The built server as a process of its own, on a fixed port and a real disk. */
export class ServerProcess extends Client {
  /** `t.after` kills it and removes its data. */
  static async start(t, variables = {}, launcher = []) {
    const server = new ServerProcess();
    const storage = await emptyStorage();
    server.launcher = launcher;
    server.env = {
      ...NO_RATE_LIMITS,
      ...storage.settings,
      PORT: String(await freePort()),
      ...variables,
    };
    t.after(async () => {
      server.sockets.forEach(socket => socket.terminate());
      await server.kill();
      await storage.remove();
    });
    await server.boot();
    return server;
  }

  get place() {
    return { env: this.env, cwd: this.env.DATA_DIR };
  }

  get output() {
    return this.run.stdout + this.run.stderr;
  }

  async boot() {
    this.run = startCli(['serve'], { ...this.place, launcher: this.launcher });
    await until('the server to listen', () => {
      if (this.run.child.exitCode !== null) {
        throw new Error(`The server exited: ${this.output}`);
      }
      this.url = /listening on (\S+)\n/.exec(this.run.stdout)?.[1];
      return this.url;
    });
  }

  kill(signal = 'SIGKILL') {
    this.run.child.kill(signal);
    return this.run.ended;
  }

  async crashAndRestart() {
    await this.kill();
    await this.boot();
  }

  cli(args, input = '') {
    return runCli(args, { ...this.place, input });
  }

  async provision({ count = 1, offlineAfterSeconds = 1800 } = {}) {
    const options = ['--count', count, '--offline-after', offlineAfterSeconds];
    const { stdout } = await this.cli([
      'tag',
      'add',
      ...options.map(String),
      '--json',
    ]);
    return JSON.parse(stdout);
  }
}
