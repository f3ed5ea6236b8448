import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { startServer } from '../../src/server.js';
import { createTestConfig } from './testConfig.js';
import { silentLogger } from './testDatabase.js';

/** Runs the complete server in this process until the current test finishes. */
export async function startTestServer(environment, senders = {}) {
  const server = await startServer({
    config: createTestConfig({ POLL_INTERVAL_MS: '100', ...environment }),
    logger: silentLogger,
    pushSenders: new Map(Object.entries(senders)),
  });
  let stopPromise;
  const stopServer = () => (stopPromise ??= server.stop());
  onTestFinished(stopServer);
  return { api: supertest(`http://127.0.0.1:${server.port}`), stopServer };
}

export async function countListedIncidents(api) {
  return (await api.get('/states/B/incidents')).body.incidents?.length;
}
