import { LIMITS, type ServerFrame } from '@sensor-alert/contract';
import type { News } from '../../core/database/database';
import { toTag } from '../../tags/tagRows';
import { changesFor } from '../outbox';

/** The text of the frame for these events. Null if none is left to tell of. */
export function changesFrame({ account, events, tags }: News, more: boolean) {
  const changes = changesFor(events, tags, account);
  const frame: ServerFrame = {
    type: 'changes',
    changes,
    tags: tags.map(toTag),
    more,
  };
  return changes.length > 0 ? JSON.stringify(frame) : null;
}

/** A commit's news as feeds take it: worded once for all phones, by whichever thread committed. */
export function bulletinOf(news: News) {
  const { account, events } = news;
  return {
    id: account.id,
    revision: account.revision,
    after_seq: account.last_seq - events.length,
    last_seq: account.last_seq,
    frame:
      events.length <= LIMITS.changesPerFrame
        ? changesFrame(news, false)
        : null,
  };
}

export type Bulletin = ReturnType<typeof bulletinOf>;
