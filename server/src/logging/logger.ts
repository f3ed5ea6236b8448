import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import { describeError } from './describeError.js';

/** Writes one JSON object per line. Log an exception under the key `error` to have it redacted. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { error: describeError },
    },
    destination,
  );
}
