import { loadConfig } from './config/config.js';
import { exitOnStartError } from './config/startError.js';
import { createLogger } from './logging/logger.js';
import { createPushSenders } from './push/createPushSenders.js';
import { waitForShutdownSignal } from './scheduling/shutdownSignal.js';
import { startServer } from './server.js';

async function main(): Promise<void> {
  const config = loadConfig();
  const logger = createLogger(config.logLevel);
  const server = await startServer({ config, logger, pushSenders: createPushSenders(config) });
  await waitForShutdownSignal();
  await server.stop();
  // A stalled connection to a push provider never closes and would keep the process running.
  process.exit(0);
}

await main().catch(exitOnStartError);
