import { createLogger } from '../../src/logging/logger.js';

export function createRecordingLogger() {
  const logEntries = [];
  const logger = createLogger('debug', { write: (line) => logEntries.push(JSON.parse(line)) });
  return { logger, logEntries };
}
