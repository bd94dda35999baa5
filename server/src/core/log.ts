import { pino, type DestinationStream, type Logger } from 'pino';
import { errorCodeOf } from './database/errorCodes';

export type Log = Logger;

/** Drivers hang rows, connections and passwords on their errors: keep none of that. */
const describeError = (error: unknown) =>
  error instanceof Error
    ? { code: errorCodeOf(error), message: error.message, stack: error.stack }
    : String(error);

export function createLog(destination: DestinationStream = process.stderr) {
  return pino(
    {
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: level => ({ level }) },
      serializers: { err: describeError },
    },
    destination,
  );
}
