import * as z from 'zod/mini';
import { clientKeyField, isPrintable, wholeNumberField } from './fields';
import { DAY_MS, LIMITS } from './limits';
import { contactSchema, type Contact } from './status';

const CONTACT_WORDS = new Map<string, Contact>([
  ['open', 'OPEN'],
  ['1', 'OPEN'],
  ['closed', 'CLOSED'],
  ['close', 'CLOSED'],
  ['0', 'CLOSED'],
]);

const isScalar = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number';

const contact = z.nullish(
  z.pipe(
    z.transform(word =>
      isScalar(word)
        ? CONTACT_WORDS.get(String(word).trim().toLowerCase())
        : word,
    ),
    z.enum(contactSchema.options, 'Use open, closed, close, 1 or 0'),
  ),
);

/** Sensors send -1 or nothing for "unknown", and that must not cost an opening. */
const measurement = (min: number, max: number) =>
  z.optional(
    z.pipe(
      z.transform(value => {
        const isGiven = isScalar(value) && String(value).trim() !== '';
        const number = isGiven ? Number(value) : NaN;
        return number >= min && number <= max ? Math.floor(number) : undefined;
      }),
      z.optional(z.int()),
    ),
  );

const batteryPct = measurement(0, 100);
// No Wi-Fi signal reads 0 or -1 dBm: both stand for "unknown".
const rssi = measurement(-127, -2);

const firmware = z.optional(
  z.pipe(
    z.transform(value => {
      const version = isScalar(value) ? String(value).trim().slice(0, 64) : '';
      return version !== '' && isPrintable(version) ? version : undefined;
    }),
    z.optional(z.string()),
  ),
);

export const readingSchema = z.object(
  { contact, batteryPct, rssi, firmware },
  'Send a JSON object, like {"contact": "OPEN"}',
);
export type Reading = z.infer<typeof readingSchema>;

/** The query of a sensor that can only call a URL. */
export const urlReadingSchema = z.object({
  key: z.optional(z.string()),
  state: contact,
  battery: batteryPct,
  rssi,
  firmware,
});

export const bufferedReportSchema = z.object({
  boot: clientKeyField(128),
  readings: z
    .array(
      z.extend(readingSchema, {
        seq: wholeNumberField(0, Number.MAX_SAFE_INTEGER),
        ageMs: z.optional(wholeNumberField(0, 3650 * DAY_MS)),
      }),
      `Send a list of at most ${LIMITS.readingsPerReport} readings`,
    )
    .check(
      z.refine(
        readings =>
          readings.every(({ seq }, i) => seq >= (readings[i - 1]?.seq ?? 0)),
        'Send readings oldest first, with a rising seq',
      ),
    ),
});
export type BufferedReport = z.infer<typeof bufferedReportSchema>;

export type TagReport = Reading | BufferedReport;
