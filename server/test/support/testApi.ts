import supertest from 'supertest';
import { createApp } from '../../src/http/app.js';
import { startLoopbackServer } from './loopbackServer.js';
import { createTestConfig, UNUSED_SOURCE_URL } from './testConfig.js';
import { silentLogger } from './testDatabase.js';

/** Serves the routes without background tasks. Burgenland's source counts as connected. */
export async function startTestApi(database, environment = {}, contextOverrides = {}) {
  const config = createTestConfig({ SOURCE_B_URL: UNUSED_SOURCE_URL, ...environment });
  const context = { config, database, logger: silentLogger, pushProviders: [] };
  return supertest(await startLoopbackServer(createApp({ ...context, ...contextOverrides })));
}
