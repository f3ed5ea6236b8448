import { once } from 'node:events';
import path from 'node:path';
import { isNotNull, sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { incidents } from '../../src/db/schema/incidents.js';
import { outbox } from '../../src/db/schema/outbox.js';
import { createIncidentId } from '../../src/incidents/incidentId.js';
import { countPendingNotifications } from '../../src/push/outboxStore.js';
import { upsertSubscription } from '../../src/subscriptions/queries.js';
import { generateApnsKeyPair } from '../support/keys.js';
import { startStalledServer } from '../support/loopbackServer.js';
import { renderBurgenlandFeed, startMockSource } from '../support/mockSource.js';
import { spawnServer } from '../support/serverProcess.js';
import { writeTemporaryFiles } from '../support/temporaryFiles.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import { countListedIncidents } from '../support/testServer.js';
import { startTlsServer } from '../support/tlsServer.js';

const { database, databaseUrl } = await setUpTestDatabase();

let environment;
/** The requests that the APNs mock received. It answers all but those for the token `slow`. */
let pushRequests;

beforeEach(async () => {
  pushRequests = [];
  const { host, certificate } = await startTlsServer(async (request, response) => {
    await once(request.resume(), 'end');
    const token = path.posix.basename(request.url);
    pushRequests.push({ token, collapseId: request.headers['apns-collapse-id'], response });
    if (token !== 'slow') response.end();
  });
  const directory = writeTemporaryFiles({
    'key.p8': generateApnsKeyPair().privateKey,
    'ca.pem': certificate,
  });
  environment = {
    DATABASE_URL: databaseUrl,
    SOURCE_B_URL: (await startMockSource(renderBurgenlandFeed([1]))).url,
    POLL_INTERVAL_MS: '100',
    APNS_HOST: host,
    APNS_KEY_FILE: path.join(directory, 'key.p8'),
    APNS_KEY_ID: 'KEY1234567',
    APPLE_TEAM_ID: 'TEAM123456',
    NODE_EXTRA_CA_CERTS: path.join(directory, 'ca.pem'),
  };
});

async function countBlockedQueries(queryPattern) {
  const { rowCount } = await database.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like ${queryPattern}
  `);
  return rowCount;
}

async function waitUntilClosed(api) {
  await expect.poll(() => api.get('/config').catch(String)).toMatch('ECONNREFUSED');
}

test('a server killed during ingest stores nothing, and the next one notifies', async () => {
  await upsertSubscription(database, 'apns:fast', ['b-gols']);
  await runTransaction(database, async (transaction) => {
    await transaction.execute(sql`lock table ${outbox}`);
    const server = spawnServer(environment);
    await expect.poll(() => countBlockedQueries('%insert into "outbox"%')).toBeGreaterThan(0);
    await server.sendSignal('SIGKILL');
  });
  expect(await database.$count(incidents)).toBe(0);

  spawnServer(environment);

  await expect.poll(() => pushRequests.map(({ token }) => token)).toEqual(['fast']);
});

test('a server killed during fan-out repeats only the message in flight, with its collapse id', async () => {
  await upsertSubscription(database, 'apns:fast', ['b-gols']);
  await upsertSubscription(database, 'apns:slow', ['b-gols']);
  const server = spawnServer(environment);
  await expect.poll(() => pushRequests.length).toBe(2);
  await expect.poll(() => countPendingNotifications(database)).toBe(1);
  await server.sendSignal('SIGKILL');
  // Expires the lease of the killed server.
  await database
    .update(outbox)
    .set({ nextAttemptAt: new Date() })
    .where(isNotNull(outbox.nextAttemptAt));

  spawnServer(environment);

  await expect
    .poll(() => pushRequests.slice(2).map(({ token, collapseId }) => [token, collapseId]))
    .toEqual([['slow', createIncidentId('B', '1')]]);
});

test('a running server takes over the polls of one that is killed', async () => {
  const source = await startMockSource(renderBurgenlandFeed([1]));
  const firstServer = spawnServer({ ...environment, SOURCE_B_URL: source.url });
  await expect.poll(() => source.requestCount).toBeGreaterThan(0);
  const api = await spawnServer({ ...environment, SOURCE_B_URL: source.url }).waitForApi();

  await firstServer.sendSignal('SIGKILL');
  source.setBody(renderBurgenlandFeed([1, 2]));

  await expect.poll(() => countListedIncidents(api)).toBe(2);
});

test('SIGTERM ends the process while a provider connection is stalled', async () => {
  await upsertSubscription(database, 'apns:device', ['b-gols']);
  const provider = await startStalledServer();
  const server = spawnServer({ ...environment, APNS_HOST: provider.host });
  await expect.poll(() => provider.connectionCount).toBeGreaterThan(0);

  expect((await server.sendSignal('SIGTERM')).exitCode).toBe(0);
});

test('SIGTERM records a running send before the process exits', async () => {
  await upsertSubscription(database, 'apns:slow', ['b-gols']);
  const server = spawnServer(environment);
  const api = await server.waitForApi();
  await expect.poll(() => pushRequests.length).toBe(1);

  const exit = server.sendSignal('SIGTERM');
  await waitUntilClosed(api);
  pushRequests[0].response.end();

  expect((await exit).exitCode).toBe(0);
  expect(await countPendingNotifications(database)).toBe(0);
});

test('SIGTERM completes a running request', async () => {
  const server = spawnServer({ DATABASE_URL: databaseUrl });
  const api = await server.waitForApi();
  let status;

  await runTransaction(database, async (transaction) => {
    await transaction.execute(sql`lock table departments`);
    status = api.get('/departments?q=Gols').then((response) => response.status);
    await expect.poll(() => countBlockedQueries('%"departments"%')).toBe(1);
    server.sendSignal('SIGTERM');
    await waitUntilClosed(api);
  });

  expect(await status).toBe(200);
});
