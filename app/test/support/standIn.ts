import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';

// Jest runs in app/, and the Chromium tests at the root.
const REPO_ROOT = existsSync('server') ? '.' : '..';

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
export type Account = Awaited<ReturnType<StandIn['createAccount']>>;
export type FittedTag = Awaited<ReturnType<Account['fitTag']>>;

/** The real server on an in-memory database, with the controls that tests need. */
export async function startStandIn(env = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/test/support/standIn.ts'],
    {
      cwd: REPO_ROOT,
      env: { ...process.env, ...env },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const [url]: string[] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(() => Promise.reject(new Error('The stand-in did not start'))),
  ]);

  async function call(
    method: string,
    route: string,
    body?: object,
    token?: string,
  ) {
    const reply = await fetch(url + route, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const text = await reply.text();
    if (!reply.ok) {
      throw new Error(`${method} ${route}: ${reply.status} ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  /** An unclaimed tag. */
  async function provisionTag(options = {}) {
    const { id, secret } = await call('POST', '/__test/tags', options);
    const report = (reading: object) =>
      call('POST', `/ingest/${id}`, reading, secret);
    return {
      id: id as string,
      report,
      open: () => report({ contact: 'OPEN' }),
      close: () => report({ contact: 'CLOSED' }),
    };
  }

  /** A new account, and a session of it that plays the household's other phone. */
  async function createAccount(email = `${randomUUID()}@example.com`) {
    const password = 'correct horse';
    const { token } = await call('POST', '/auth/register', {
      email,
      password,
      deviceName: 'Kitchen tablet',
    });
    const request = (method: string, route: string, body?: object) =>
      call(method, route, body, token);
    return {
      email,
      password,
      request,
      setMode: (alertMode: string, offForSeconds?: number) =>
        request('PUT', '/me/mode', { alertMode, offForSeconds }),
      /** A claimed tag that is closed and has no history. */
      async fitTag(name: string, options = {}) {
        const tag = await provisionTag(options);
        await tag.report({
          contact: 'CLOSED',
          batteryPct: 90,
          rssi: -55,
          firmware: '1.4.2',
        });
        await request('POST', '/tags/claim', { id: tag.id, name });
        return tag;
      },
    };
  }

  return {
    url,
    call,
    provisionTag,
    createAccount,
    addFault: (fault: object) => call('POST', '/__test/faults', fault),
    clearFaults: () => call('DELETE', '/__test/faults'),
    setClockOffset: (offsetMs: number) =>
      call('POST', '/__test/clock', { offsetMs }),
    pingPhones: () => call('POST', '/__test/ping'),
    dropStreams: () => call('POST', '/__test/drop-streams'),
    mail: () => call('GET', '/__test/mail'),
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}
