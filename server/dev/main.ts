import { parseArgs } from 'node:util';
import cors from 'cors';
import { build as createPrettyStream } from 'pino-pretty';
import { loadConfig } from '../src/config/config.js';
import { readEnvironment } from '../src/config/environment.js';
import { exitOnStartError } from '../src/config/startError.js';
import { createLogger } from '../src/logging/logger.js';
import { waitForShutdownSignal } from '../src/scheduling/shutdownSignal.js';
import { startServer } from '../src/server.js';
import { createDatabaseIfMissing } from './databaseAdministration.js';
import { createPushMessageRouter } from './devRoutes.js';
import { FakePush } from './fakePush.js';
import { startSimulation } from './simulation.js';

const OPTIONS = {
  /** Polls the configured sources into the database of DATABASE_URL itself. */
  live: { type: 'boolean', default: false },
  /** For tests; see `SimulationOptions`. */
  deterministic: { type: 'boolean', default: false },
} as const;

async function main(): Promise<void> {
  const { live: isLive, deterministic: isDeterministic } = parseArgs({ options: OPTIONS }).values;
  const environment = readEnvironment();
  const config = loadConfig(environment);
  const logger = createLogger(config.logLevel, createPrettyStream({ singleLine: true }));
  const fakePush = new FakePush();
  if (isLive) await createDatabaseIfMissing(config.databaseUrl);
  const simulation = isLive
    ? null
    : await startSimulation({ config, environment, isDeterministic, logger });

  const server = await startServer({
    config: simulation?.config ?? config,
    logger,
    pushSenders: fakePush.senders,
    // Expo's development server is another origin.
    middleware: [
      cors(),
      createPushMessageRouter(fakePush),
      ...(simulation ? [simulation.router] : []),
    ],
  });
  await waitForShutdownSignal();
  await server.stop();
  await simulation?.stop();
}

await main().catch(exitOnStartError);
