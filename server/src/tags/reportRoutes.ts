import {
  bufferedReportSchema,
  LIMITS,
  readingSchema,
  urlReadingSchema,
  type TagReport,
} from '@sensor-alert/contract';
import type { FastifyReply } from 'fastify';
import * as z from 'zod/mini';
import { bearerOf, type Routes } from '../core/http/listener';
import { checked, NO_CONTENT } from '../core/http/validation';
import { Refusal } from '../core/refusal';
import type { ReportQueue } from './reportQueue';

const READING_FIELDS = Object.keys(readingSchema.shape);

// Every alert passes through one of these, and compiled they take a tenth of the time.
const compiled = {
  reading: z.compile(readingSchema),
  bufferedReport: z.compile(bufferedReportSchema),
  urlReading: z.compile(urlReadingSchema),
};

function reportIn(body: unknown = {}): TagReport {
  const fields = typeof body === 'object' && body ? Object.keys(body) : [];
  if (fields.includes('readings')) {
    const { readings } = body as { readings: unknown };
    if (Array.isArray(readings) && readings.length > LIMITS.readingsPerReport) {
      const message = `readings: A report can hold up to ${LIMITS.readingsPerReport}`;
      throw new Refusal('LIMIT_REACHED', message);
    }
    return checked(compiled.bufferedReport, body, 'body');
  }
  // Taken as a heartbeat, {"state": "open"} would hide every opening behind a healthy tag.
  const misnamed = fields.includes('contact')
    ? undefined
    : fields.find(field => /^(contact|state|status|open)$/i.test(field.trim()));
  if (misnamed) {
    const message = `${misnamed}: Name this field contact. A reading has ${READING_FIELDS.join(', ')}`;
    throw new Refusal('INVALID_INPUT', message);
  }
  return checked(compiled.reading, body, 'body');
}

/** Shellys add their own query to the URL that they were given, with a second "?". Their word comes last and wins. */
function queryIn(url: string) {
  const [, ...queries] = url.split('?');
  return Object.fromEntries(new URLSearchParams(queries.join('&')));
}

const answerTo = (reply: FastifyReply) => (refusal?: Refusal) =>
  refusal ? reply.send(refusal) : reply.code(204).send();

const PATH = '/ingest/:tagId';

export function reportRoutes(routes: Routes, reports: ReportQueue) {
  const schema = { tags: ['Tag reports'], response: NO_CONTENT };
  const body = z.union([readingSchema, bufferedReportSchema]);

  routes.post<{ Params: { tagId: string } }>(
    PATH,
    { schema, config: { documentedInput: { body } } },
    (request, reply) => {
      const secret = bearerOf(request.headers.authorization);
      const report = reportIn(request.body);
      reports.add(request.params.tagId, secret, report, answerTo(reply));
    },
  );

  routes.get<{ Params: { tagId: string } }>(
    PATH,
    {
      schema: { ...schema, security: [] },
      config: { documentedInput: { querystring: urlReadingSchema } },
      exposeHeadRoute: false,
    },
    (request, reply) => {
      const query = checked(compiled.urlReading, queryIn(request.url), 'query');
      const { key = '', state, battery, rssi, firmware } = query;
      const reading = { contact: state, batteryPct: battery, rssi, firmware };
      reply.header('cache-control', 'no-store');
      reports.add(request.params.tagId, key.trim(), reading, answerTo(reply));
    },
  );

  // Link checkers and previews send HEAD, and must not move a door.
  routes.head(PATH, { schema: { hide: true } }, (_, reply) => {
    reply.code(204).send();
  });
}
