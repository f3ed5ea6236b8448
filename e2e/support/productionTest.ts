import type { Environment } from '../../server/src/config/environment';
import type { Backend } from './Backend';
import { browserTest } from './browserTest';
import { withProductionServer, type ProductionServer } from './productionServer';

interface ProductionFixtures {
  serverVariables: Environment;
  server: ProductionServer;
  backend: Backend;
}

/** Gives each test its own server and database, which deliver the production web build. */
export const test = browserTest.extend<ProductionFixtures>({
  serverVariables: [{}, { option: true }],
  server: ({ serverVariables }, provide) => withProductionServer(serverVariables, provide),
  backend: ({ server }, provide) => provide(server.backend),
  baseURL: ({ backend }, provide) => provide(backend.url),
});

export { expect } from '@playwright/test';
