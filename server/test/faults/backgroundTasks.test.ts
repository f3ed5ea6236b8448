import { expect, onTestFinished, test } from 'vitest';
import { countPendingNotifications } from '../../src/push/outboxStore.js';
import { upsertSubscription } from '../../src/subscriptions/queries.js';
import { renderBurgenlandFeed, startMockSource } from '../support/mockSource.js';
import { createMockSender } from '../support/pushDelivery.js';
import { createEmptyDatabase, setUpTestDatabase } from '../support/testDatabase.js';
import { countListedIncidents, startTestServer } from '../support/testServer.js';

const { database, databaseUrl } = await setUpTestDatabase();

async function startSource() {
  const source = await startMockSource(renderBurgenlandFeed([1]));
  return { source, environment: { DATABASE_URL: databaseUrl, SOURCE_B_URL: source.url } };
}

async function waitForFurtherPolls(source, pollCount) {
  const expectedCount = source.requestCount + pollCount;
  await expect.poll(() => source.requestCount).toBeGreaterThanOrEqual(expectedCount);
}

/** A pending row would be sent again when its lease ends. */
function waitForEmptyOutbox() {
  return expect.poll(() => countPendingNotifications(database)).toBe(0);
}

test('two servers started at once on an empty database poll a source once an interval', async () => {
  const emptyDatabase = await createEmptyDatabase();
  onTestFinished(emptyDatabase.dropDatabase);
  const { source, environment } = await startSource();
  const overrides = { DATABASE_URL: emptyDatabase.databaseUrl, POLL_INTERVAL_MS: '3600000' };

  const servers = await Promise.all(
    [1, 2].map(() => startTestServer({ ...environment, ...overrides })),
  );

  for (const { api } of servers) await expect.poll(() => countListedIncidents(api)).toBe(1);
  expect(source.requestCount).toBe(1);
});

test('a second server takes over from one that is stuck in its poll', async () => {
  const stuckSource = await startMockSource();
  stuckSource.handleRequest = () => {};
  const { environment } = await startSource();
  await startTestServer({ ...environment, SOURCE_B_URL: stuckSource.url });
  await expect.poll(() => stuckSource.requestCount).toBeGreaterThan(0);

  const { api } = await startTestServer(environment);

  await expect.poll(() => countListedIncidents(api)).toBe(1);
});

test('two servers at once send exactly one notification', async () => {
  await upsertSubscription(database, 'fcm:device', ['b-gols']);
  const { source, environment } = await startSource();
  const fcm = createMockSender();

  await Promise.all([1, 2].map(() => startTestServer(environment, { fcm })));
  await expect.poll(() => fcm.send).toHaveBeenCalled();
  await waitForFurtherPolls(source, 6);
  await waitForEmptyOutbox();

  expect(fcm.send).toHaveBeenCalledOnce();
});

test('a restart leaves exactly one notification', async () => {
  await upsertSubscription(database, 'fcm:device', ['b-gols']);
  const { source, environment } = await startSource();
  const fcm = createMockSender();
  const { stopServer } = await startTestServer(environment, { fcm });
  await expect.poll(() => fcm.send).toHaveBeenCalled();

  await stopServer();
  await startTestServer(environment, { fcm });
  await waitForFurtherPolls(source, 6);
  await waitForEmptyOutbox();

  expect(fcm.send).toHaveBeenCalledOnce();
});

test('a source that hangs delays no other source', async () => {
  const hangingSource = await startMockSource();
  hangingSource.handleRequest = () => {};
  const { source, environment } = await startSource();

  await startTestServer({ ...environment, SOURCE_NO_URL: hangingSource.url });
  await waitForFurtherPolls(source, 5);

  expect(hangingSource.requestCount).toBeLessThan(4);
});

test('a provider that hangs delays neither ingest, reads nor the other provider', async () => {
  await upsertSubscription(database, 'fcm:device', ['b-gols']);
  await upsertSubscription(database, 'apns:device', ['b-gols']);
  const { source, environment } = await startSource();
  let resolveSend;
  const fcm = createMockSender(new Promise((resolve) => (resolveSend = resolve)));
  const apns = createMockSender();
  const { api } = await startTestServer(environment, { fcm, apns });
  onTestFinished(() => resolveSend({ outcome: 'sent' }));
  await expect.poll(() => fcm.send).toHaveBeenCalled();

  source.setBody(renderBurgenlandFeed([1, 2]));

  await expect.poll(() => countListedIncidents(api)).toBe(2);
  await expect.poll(() => apns.send).toHaveBeenCalledTimes(2);
});
