import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { updateSource } from '../../src/ingest/sourceStore.js';
import { upsertSubscription } from '../../src/subscriptions/queries.js';
import { setUpFrozenClock, START_TIME } from '../support/clock.js';
import { createIngestHelpers, createReportedIncident, GOLS } from '../support/feeds.js';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestNow } = createIngestHelpers(database);
setUpFrozenClock();

async function getBody(path, environment, contextOverrides) {
  const api = await startTestApi(database, environment, contextOverrides);
  return (await api.get(path).expect(200)).body;
}

test('/config invents no imprint', async () => {
  expect(await getBody('/config')).toEqual({ imprint: null, pushProviders: [] });
});

test('/config publishes the configured imprint and providers', async () => {
  const environment = {
    IMPRINT_NAME: 'Beispielverein',
    IMPRINT_ADDRESS: 'Hauptplatz 1',
    IMPRINT_EMAIL: 'post@example.org',
  };

  expect(await getBody('/config', environment, { pushProviders: ['apns'] })).toEqual({
    imprint: {
      name: 'Beispielverein',
      address: 'Hauptplatz 1',
      email: 'post@example.org',
      registerData: null,
    },
    pushProviders: ['apns'],
  });
});

test('/health is ok when every connected source is', async () => {
  await ingestNow([]);

  expect((await getBody('/health')).status).toBe('ok');
});

test('/health is degraded by a failing source and describes it', async () => {
  const lastError = 'Response has HTTP status 500';
  await ingestNow([], { skippedRowCount: 2 });
  await updateSource(database, 'B', { lastPollOk: false, lastError, lastErrorAt: START_TIME });

  const { status, sources } = await getBody('/health');

  expect(status).toBe('degraded');
  expect(sources).toContainEqual({
    stateCode: 'B',
    sourceConfigured: true,
    sourceOk: false,
    lastOkAt: START_TIME.toISOString(),
    lastError,
    lastErrorAt: START_TIME.toISOString(),
    skippedRowCount: 2,
  });
});

test('/health counts the pending notifications', async () => {
  await upsertSubscription(database, 'fcm:device', [GOLS.id]);
  await ingestNow([createReportedIncident()]);

  expect((await getBody('/health')).outboxDepth).toBe(1);
});

test('/openapi.json equals the committed document', async () => {
  const committed = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8');

  expect(await getBody('/openapi.json')).toEqual(JSON.parse(committed));
});
