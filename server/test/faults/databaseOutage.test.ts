import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase, REQUEST_QUERY_TIMEOUT_MS, runTransaction } from '../../src/db/database.js';
import { countPendingNotifications } from '../../src/push/outboxStore.js';
import { OutboxWorker } from '../../src/push/outboxWorker.js';
import { upsertSubscription } from '../../src/subscriptions/queries.js';
import {
  createAlarmTime,
  createIngestHelpers,
  createReportedIncident,
  GOLS,
} from '../support/feeds.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { renderBurgenlandFeed, startMockSource } from '../support/mockSource.js';
import { createMockSender } from '../support/pushDelivery.js';
import { spawnServer } from '../support/serverProcess.js';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase, silentLogger } from '../support/testDatabase.js';
import { countListedIncidents } from '../support/testServer.js';
import { writeWebExport } from '../support/webExport.js';

const { database, databaseUrl } = await setUpTestDatabase();
const { ingestNow } = createIngestHelpers(database);

async function connectThroughProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const proxiedDatabase = openDatabase(proxy.databaseUrl, silentLogger, REQUEST_QUERY_TIMEOUT_MS);
  onTestFinished(() => proxiedDatabase.$client.end());
  await proxiedDatabase.execute(sql`select 1`);
  return { proxy, proxiedDatabase };
}

test.each(['resetting', 'refusing', 'unresponsive'])(
  'every route that needs the database answers 503 while it is %s',
  async (mode) => {
    const { proxy, proxiedDatabase } = await connectThroughProxy();
    const api = await startTestApi(proxiedDatabase);
    proxy.setMode(mode);

    const responses = await Promise.all([
      api.get('/health'),
      api.get('/states'),
      api.get('/states/B/incidents'),
      api.get('/incidents/0123456789abcdef'),
      api.get('/history?state=B&date=2026-05-12'),
      api.get('/departments?q=Gols'),
      api.get('/departments/b-gols/incidents'),
      api.put('/subscription').send({ pushToken: 'fcm:device', departmentIds: [] }),
      api.delete('/subscription').send({ pushToken: 'fcm:device' }),
    ]);

    expect(responses.map(({ body }) => body.status)).toEqual(Array(9).fill(503));
  },
);

test('a shared link still opens the page', async () => {
  const { proxy, proxiedDatabase } = await connectThroughProxy();
  const api = await startTestApi(proxiedDatabase, { WEB_DIRECTORY: writeWebExport() });
  proxy.setMode('resetting');

  expect(await api.get('/incident/0123456789abcdef')).toMatchObject({
    status: 200,
    type: 'text/html',
  });
});

test('a connection that fails at BEGIN does not remain checked out', async () => {
  const { proxy, proxiedDatabase } = await connectThroughProxy();
  proxy.setMode('resetting');

  await expect(runTransaction(proxiedDatabase, async () => {})).rejects.toThrow('begin');

  expect(proxiedDatabase.$client.totalCount).toBe(0);
});

test('a message sent during an outage is recorded afterwards', async () => {
  const { proxy, proxiedDatabase } = await connectThroughProxy();
  await upsertSubscription(database, 'fcm:device', [GOLS.id]);
  await ingestNow([createReportedIncident({ alarmTime: createAlarmTime(Date.now()) })]);
  const worker = new OutboxWorker(proxiedDatabase, 'fcm', createMockSender(), silentLogger);
  await worker.startDueSends();
  proxy.setMode('resetting');
  await expect(worker.drainSends()).rejects.toThrow();

  proxy.setMode('forwarding');
  await worker.startDueSends();

  expect(await countPendingNotifications(database)).toBe(0);
});

test('the process survives an outage and resumes polling', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const source = await startMockSource(renderBurgenlandFeed([1]));
  const environment = {
    DATABASE_URL: proxy.databaseUrl,
    SOURCE_B_URL: source.url,
    POLL_INTERVAL_MS: '20',
  };
  const api = await spawnServer(environment).waitForApi();
  await expect.poll(() => countListedIncidents(api)).toBe(1);
  proxy.setMode('resetting');
  source.setBody(renderBurgenlandFeed([1, 2]));
  await expect.poll(async () => (await api.get('/states/B/incidents')).status).toBe(503);

  proxy.setMode('forwarding');

  await expect.poll(() => countListedIncidents(api)).toBe(2);
});
