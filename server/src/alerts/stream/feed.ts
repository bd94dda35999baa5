import { setImmediate as nextTurn } from 'node:timers/promises';
import { composeTestPush, STREAM_CLOSE } from '@sensor-alert/contract';
import { toUser } from '../../accounts/accountRows';
import type { Context } from '../../core/context';
import { owedAfter, readBacklog } from '../outbox';
import { changesFrame, type Bulletin } from './bulletin';
import type { PhoneSocket } from './phoneSocket';
import { readStanding, type Standing } from './standing';

interface Credentials {
  sessionHash: string;
  tokenHash: string;
}

/**
 * Keeps one connected phone level with the database. It compares what it last
 * told the phone with what is stored, so a wake-up that is lost, late or doubled
 * can only delay.
 */
export class Feed {
  readonly accountId: string;
  private sentSeq: number;
  /** The newest revision of the account that this server has committed. */
  private newestRevision = 0;
  private isCatchingUp = false;
  private isWokenAgain = false;
  private hasPromisedMore = false;

  constructor(
    private readonly context: Context,
    readonly socket: PhoneSocket,
    readonly credentials: Credentials,
    readonly phoneId: string,
    private told: Standing,
  ) {
    this.accountId = told.id;
    const unsavedAck = context.cursors.unsavedValue(phoneId);
    this.sentSeq = owedAfter(told, Math.max(told.acked_seq ?? 0, unsavedAck));
    socket.send({ type: 'ready', user: toUser(told), lastSeq: told.last_seq });
  }

  acknowledge(seq: number) {
    this.context.cursors.raise(this.phoneId, Math.min(seq, this.sentSeq));
  }

  isBehind(account: { revision: number; last_seq: number }) {
    return (
      account.revision > this.told.revision || account.last_seq > this.sentSeq
    );
  }

  /** New events go out straight from their commit when nothing else has changed. */
  take(bulletin: Bulletin) {
    this.newestRevision = Math.max(this.newestRevision, bulletin.revision);
    if (
      bulletin.frame &&
      !this.isCatchingUp &&
      bulletin.revision === this.told.revision &&
      bulletin.after_seq === this.sentSeq &&
      !this.socket.isCongested
    ) {
      this.sendChanges(bulletin.frame, false);
      this.sentSeq = bulletin.last_seq;
    }
    if (this.isBehind(bulletin) || this.socket.isCongested) {
      this.wake();
    }
  }

  wake() {
    this.isWokenAgain = true;
    if (!this.isCatchingUp) {
      this.isCatchingUp = true;
      this.catchUp().catch((err: unknown) => this.socket.fail(err));
    }
  }

  private async catchUp() {
    while (
      this.socket.isOpen &&
      (this.isWokenAgain || this.isBehind(this.told))
    ) {
      if (this.socket.isCongested) {
        await this.socket.drained();
      }
      this.isWokenAgain = false;
      if (await this.advance()) {
        // A long backlog must not hold up other homes.
        await nextTurn();
      }
    }
    this.isCatchingUp = false;
  }

  /** Sends what has changed, with at most one frame of events. Returns whether more wait. */
  private async advance() {
    const { queries } = this.context.database;
    const { sessionHash, tokenHash } = this.credentials;
    const range = { after_seq: this.sentSeq, through_seq: this.told.last_seq };
    const backlog =
      range.after_seq < range.through_seq
        ? await readBacklog(queries, this.accountId, range)
        : null;
    // Read last, so that the pushes follow the mode as it is when they leave.
    const standing = await readStanding(queries, sessionHash, tokenHash);
    if (standing?.phone_id !== this.phoneId) {
      const { notRegistered, sessionEnded } = STREAM_CLOSE;
      this.socket.close(standing ? notRegistered : sessionEnded);
      return false;
    }
    // Overtaken by a commit, which has woken this feed again.
    if (standing.revision < this.newestRevision && this.isWokenAgain) {
      return false;
    }
    const hasOtherChanges = standing.revision !== this.told.revision;
    this.tell(standing);
    // A tag may have been removed since the backlog was read, so it is read again.
    if (!backlog || hasOtherChanges) {
      return false;
    }
    const news = { ...backlog, account: standing };
    this.sendChanges(changesFrame(news, backlog.more), backlog.more);
    this.sentSeq = backlog.throughSeq;
    return backlog.more;
  }

  private tell(standing: Standing) {
    const { socket, told } = this;
    this.told = standing;
    if (standing.mode_version !== told.mode_version) {
      socket.send({ type: 'mode', user: toUser(standing) });
    }
    for (const what of ['tags', 'plans'] as const) {
      if (standing[`${what}_changes`] !== told[`${what}_changes`]) {
        socket.send({ type: 'stale', what });
      }
    }
    const push = composeTestPush(standing.alert_mode);
    if (push && standing.test_pushes !== told.test_pushes) {
      socket.send({ type: 'test', push, id: standing.test_pushes ?? 0 });
    }
  }

  private sendChanges(frame: string | null, more: boolean) {
    if (frame) {
      this.socket.sendText(frame);
    } else if (this.hasPromisedMore && !more) {
      // The rest of the backlog went with a removed tag. A ping ends the phone's wait.
      this.socket.send({ type: 'ping' });
    }
    this.hasPromisedMore = more;
  }
}
