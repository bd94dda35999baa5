import { SECOND_MS } from '@sensor-alert/contract';
import { sql } from 'kysely';
import pg from 'pg';
import { chunks } from '../chunks';
import type { Log } from '../log';
import { newId } from '../secrets';
import type { Peers, Queries } from './engine';

const CHANNEL = 'sensor_alert';
/** A notification holds at most 8,000 bytes. */
const IDS_PER_NOTIFICATION = 400;

export class PostgresPeers implements Peers {
  private readonly serverId = newId();
  private client: pg.Client | null = null;
  private retry: NodeJS.Timeout | undefined;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly log: Log,
  ) {}

  async tell(transaction: Queries, accountIds: string[]) {
    for (const ids of chunks(accountIds, IDS_PER_NOTIFICATION)) {
      const payload = [this.serverId, ...ids].join(' ');
      await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(transaction);
    }
  }

  async listen(onChanged: (accountId: string) => void) {
    const client = new pg.Client(this.config);
    this.client = client;
    const listenAgain = (err: unknown) => {
      if (this.client === client) {
        this.log.warn({ err }, 'Not listening to other servers; trying again');
        void this.close();
        this.retry = setTimeout(() => this.listen(onChanged), SECOND_MS);
      }
    };
    client.on('error', listenAgain);
    client.on('notification', ({ payload = '' }) => {
      const [sender, ...accountIds] = payload.split(' ');
      if (sender !== this.serverId) {
        accountIds.forEach(accountId => onChanged(accountId));
      }
    });
    await client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .catch(listenAgain);
  }

  async close() {
    const { client } = this;
    this.client = null;
    clearTimeout(this.retry);
    await client?.end();
  }
}
