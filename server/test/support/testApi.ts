import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createApp } from '../../src/http/app.js';
import { startHttpServer } from '../../src/http/httpServer.js';
import { createTestConfig, UNUSED_SOURCE_URL } from './testConfig.js';
import { silentLogger } from './testDatabase.js';

/** Serves the routes without background tasks. Burgenland's source counts as connected. */
export async function startTestApi(database, environment = {}, contextOverrides = {}) {
  const config = createTestConfig({ SOURCE_B_URL: UNUSED_SOURCE_URL, ...environment });
  const context = { config, database, logger: silentLogger, pushProviders: [] };
  const server = await startHttpServer(
    createApp({ ...context, ...contextOverrides }),
    0,
    '127.0.0.1',
  );
  onTestFinished(server.close);
  return supertest(`http://127.0.0.1:${server.port}`);
}
