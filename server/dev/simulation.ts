import type { Router } from 'express';
import type { Logger } from 'pino';
import type { Config } from '../src/config/config.js';
import type { Environment } from '../src/config/environment.js';
import { sourceUrlVariable } from '../src/config/variableSchemas.js';
import { openDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { mapStateCodes, STATE_CODES, type StateCode } from '../src/states/states.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from './databaseAdministration.js';
import { createSimulatorRouter } from './devRoutes.js';
import { seedHistory } from './simulator/history.js';
import { startSimulator } from './simulator/simulator.js';

const DEFAULT_POLL_INTERVAL_MS = 2000;

interface SimulationOptions {
  config: Config;
  environment: Environment;
  /** Lists only commanded incidents, in a new database that is dropped at the end. */
  isDeterministic: boolean;
  logger: Logger;
}

interface Simulation {
  /** `config` redirected to the simulator and the `_dev` database. */
  config: Config;
  router: Router;
  stop: () => Promise<void>;
}

async function seedDatabase(
  databaseUrl: string,
  stateCodes: StateCode[],
  logger: Logger,
): Promise<void> {
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, logger);
  await seedHistory(database, new Date(), stateCodes);
  await database.$client.end();
}

export async function startSimulation(options: SimulationOptions): Promise<Simulation> {
  const { config, environment, isDeterministic, logger } = options;
  const databaseName = `${getDatabaseName(config.databaseUrl)}_dev`;
  const databaseUrl = replaceDatabaseName(config.databaseUrl, databaseName);
  if (isDeterministic) await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);

  // Only an explicit "off" disconnects a source: T and V are simulated without a default URL.
  const stateCodes = STATE_CODES.filter(
    (stateCode) =>
      sourceUrlVariable.safeParse(environment[`SOURCE_${stateCode}_URL`]).data !== null,
  );
  if (!isDeterministic) await seedDatabase(databaseUrl, stateCodes, logger);
  const simulator = await startSimulator({ port: 0, hasBackgroundActivity: !isDeterministic });

  return {
    config: {
      ...config,
      databaseUrl,
      pollIntervalMs: environment.POLL_INTERVAL_MS
        ? config.pollIntervalMs
        : DEFAULT_POLL_INTERVAL_MS,
      sourceUrls: mapStateCodes((stateCode) =>
        stateCodes.includes(stateCode) ? simulator.sourceUrls[stateCode] : null,
      ),
    },
    router: createSimulatorRouter(simulator.url),
    stop: async () => {
      await simulator.close();
      if (isDeterministic) await dropDatabase(databaseUrl);
    },
  };
}
