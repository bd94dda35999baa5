import {
  MINUTE_MS,
  MODE_DELIVERY,
  pushingModeSchema,
  type EventReason,
  type PushingMode,
} from '@sensor-alert/contract';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { PushMessage } from '../push/PushGateway';
import type { Notice } from './Tray';

const MOST_SEPARATE_PUSHES = 3;

const isOpening = ({ status, reason }: PushMessage) =>
  status === 'OPEN' && reason === 'CONTACT';

const timeOf = ({ occurredAt }: PushMessage) => Date.parse(occurredAt);

const clockTime = (message: PushMessage, now: number) =>
  format(
    timeOf(message),
    isSameDay(timeOf(message), now) ? 'HH:mm' : 'd MMM HH:mm',
  );

const loudestMode = (messages: PushMessage[]): PushingMode =>
  pushingModeSchema.options.find(mode =>
    messages.some(({ channel }) => channel === MODE_DELIVERY[mode].channel),
  ) ?? 'SILENT';

function single(message: PushMessage, now: number): Notice {
  const { id, title, body, tagId, status, reason } = message;
  const isLate = now - timeOf(message) >= MINUTE_MS;
  return {
    id,
    title,
    body: isLate ? `${body} (${clockTime(message, now)})` : body,
    mode: loudestMode([message]),
    at: timeOf(message),
    tagId,
    topic: `${tagId} ${status} ${reason}`,
    isVital: tagId !== null && isOpening(message),
  };
}

const SUBJECT: Record<EventReason, string> = {
  CONTACT: 'door',
  ONLINE: 'presence',
  OFFLINE: 'presence',
  BATTERY: 'battery',
};

/** One tag's openings, then the latest word on its door, presence and battery. */
function tagLine(messages: PushMessage[], now: number): string {
  const openings = messages.filter(isOpening);
  const times = [...new Set([openings[0], openings.at(-1)])]
    .flatMap(opening => (opening ? clockTime(opening, now) : []))
    .join(' to ');
  const count = openings.length > 1 ? ` ${openings.length} times` : '';
  const latest = new Map(messages.map(each => [SUBJECT[each.reason], each]));
  const since = [...latest.values()]
    .sort((a, b) => timeOf(a) - timeOf(b))
    .map(each =>
      isOpening(each)
        ? 'still open'
        : `${each.body.toLowerCase()} (${clockTime(each, now)})`,
    );
  const parts = times ? [`opened${count} (${times})`, ...since] : since;
  return `${messages.at(-1)?.tagName}: ${parts.join(', ')}`;
}

function summary(messages: PushMessage[], now: number): Notice {
  const openings = messages.filter(isOpening);
  const opened = new Map(openings.map(each => [each.tagId, each.tagName]));
  const tagIds = [...new Set([...openings, ...messages].map(m => m.tagId))];
  const doors =
    opened.size > 2
      ? `${opened.size} doors and windows`
      : [...opened.values()].join(' and ');
  const changes = `${messages.length} changes`;
  const id = `summary-${messages.at(-1)?.id}`;
  return {
    id,
    title: opened.size > 0 ? `${doors} opened (${changes})` : changes,
    body: tagIds
      .map(tagId => messages.filter(each => each.tagId === tagId))
      .map(ofTag => tagLine(ofTag, now))
      .join('\n'),
    mode: loudestMode(messages),
    at: messages.reduce((last, each) => Math.max(last, timeOf(each)), 0),
    tagId: tagIds.length === 1 ? (tagIds[0] ?? null) : null,
    topic: id,
    isVital: opened.size > 0,
  };
}

/** A notification each, or one summary for a backlog. */
export const noticesFor = (messages: PushMessage[], now: number): Notice[] =>
  messages.length > MOST_SEPARATE_PUSHES
    ? [summary(messages, now)]
    : messages.map(message => single(message, now));
