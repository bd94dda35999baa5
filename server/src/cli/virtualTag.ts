import { setTimeout as sleep } from 'node:timers/promises';
import {
  LIMITS,
  MINUTE_MS,
  problemSchema,
  SECOND_MS,
  type BufferedReport,
  type Reading,
} from '@sensor-alert/contract';
import { newSecret } from '../core/secrets';

const HEARTBEAT_MS = 10 * MINUTE_MS;
const ATTEMPTS = 4;

class Rejected extends Error {}

/** A tag with memory: it keeps each reading until the server has acknowledged it. */
export class VirtualTag {
  private readonly boot = newSecret(8);
  private unacknowledged: { seq: number; at: number; reading: Reading }[] = [];
  private lastSeq = 0;

  constructor(
    private readonly serverUrl: string,
    readonly id: string,
    private readonly secret: string,
  ) {}

  async report(reading: Reading) {
    this.unacknowledged.push({ seq: ++this.lastSeq, at: Date.now(), reading });
    let failures = 0;
    while (this.unacknowledged.length > 0) {
      try {
        await this.sendOldest();
      } catch (cause) {
        if (cause instanceof Rejected || ++failures === ATTEMPTS) {
          throw new Error(`${this.serverUrl} did not take the report`, {
            cause,
          });
        }
        await sleep((failures * SECOND_MS) / 2);
      }
    }
  }

  keepOnline(onFailure: (error: unknown) => void) {
    setInterval(() => this.report({}).catch(onFailure), HEARTBEAT_MS).unref();
  }

  private async sendOldest() {
    const oldest = this.unacknowledged.slice(0, LIMITS.readingsPerReport);
    const report: BufferedReport = {
      boot: this.boot,
      readings: oldest.map(({ seq, at, reading }) => ({
        ...reading,
        seq,
        ageMs: Math.max(0, Date.now() - at),
      })),
    };
    const path = `/ingest/${encodeURIComponent(this.id)}`;
    const answer = await fetch(this.serverUrl + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${this.secret}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(report),
      signal: AbortSignal.timeout(10 * SECOND_MS),
    });
    if (!answer.ok) {
      const problem = problemSchema.safeParse(
        await answer.json().catch(() => null),
      );
      const reason = problem.data?.message ?? `HTTP ${answer.status}`;
      throw answer.status < 500 ? new Rejected(reason) : new Error(reason);
    }
    this.unacknowledged = this.unacknowledged.filter(
      each => !oldest.includes(each),
    );
  }
}

export const HEALTHY: Reading = {
  batteryPct: 95,
  rssi: -55,
  firmware: 'virtual',
};
