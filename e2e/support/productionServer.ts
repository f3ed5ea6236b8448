import { createDatabaseIfMissing, dropDatabase } from '../../server/dev/databaseAdministration';
import { startSimulator } from '../../server/dev/simulator/simulator';
import type { Environment } from '../../server/src/config/environment';
import { Backend } from './Backend';
import { BackgroundProcess } from './BackgroundProcess';
import { createUniqueDatabaseUrl, LOOPBACK_ADDRESS } from './environment';

const START_LOG_PATTERN = /"port":(\d+).*"Server started"/;

export interface ProductionServer {
  backend: Backend;
  stop: () => Promise<unknown>;
  /** Keeps the port and the database. */
  restart: (variables: Environment) => Promise<void>;
}

/** Runs the built server on a new database, with the simulator as every source. */
export async function withProductionServer(
  variables: Environment,
  callback: (server: ProductionServer) => Promise<void>,
): Promise<void> {
  const databaseUrl = createUniqueDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const simulator = await startSimulator({ port: 0, hasBackgroundActivity: false });
  const sourceVariables = Object.entries(simulator.sourceUrls).map(([stateCode, url]) => [
    `SOURCE_${stateCode}_URL`,
    url,
  ]);

  function spawnServer(overrides: Environment): BackgroundProcess {
    return new BackgroundProcess(process.execPath, ['server/dist/main.js'], {
      ...Object.fromEntries(sourceVariables),
      DATABASE_URL: databaseUrl,
      POLL_INTERVAL_MS: '500',
      ...variables,
      ...overrides,
    });
  }

  let serverProcess = spawnServer({ PORT: '0' });
  try {
    const [, port] = await serverProcess.waitForOutput(START_LOG_PATTERN);
    const backend = new Backend(`http://${LOOPBACK_ADDRESS}:${port}`, `${simulator.url}/commands`);
    await backend.waitForFirstPolls();
    await callback({
      backend,
      stop: () => serverProcess.stop(),
      restart: async (overrides) => {
        await serverProcess.stop();
        serverProcess = spawnServer({ ...overrides, PORT: port });
        await serverProcess.waitForOutput(START_LOG_PATTERN);
      },
    });
  } finally {
    await serverProcess.stop('SIGKILL');
    await simulator.close();
    await dropDatabase(databaseUrl);
  }
}
