import { expect, onTestFinished, test } from 'vitest';
import {
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databaseAdministration.js';
import { spawnServer } from '../support/serverProcess.js';
import { UNUSED_SOURCE_URL } from '../support/testConfig.js';
import { createUniqueDatabaseUrl } from '../support/testDatabase.js';

/** Simulates Burgenland only. The database of DATABASE_URL itself never exists. */
function startDevServer() {
  const databaseUrl = createUniqueDatabaseUrl();
  onTestFinished(() =>
    dropDatabase(replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_dev`)),
  );
  const environment = {
    DATABASE_URL: databaseUrl,
    SOURCE_B_URL: UNUSED_SOURCE_URL,
    POLL_INTERVAL_MS: '100',
  };
  return spawnServer(environment, ['dev/main.ts', '--deterministic']).waitForApi();
}

test('an incident from the command line reaches the fake push provider', async () => {
  const api = await startDevServer();
  const pushToken = 'apns:device';
  const { request } = await api.put('/subscription').send({ pushToken, departmentIds: ['b-gols'] });

  const command = ['dev/simulate.ts', 'incident', '--state', 'B', '--department', 'Gols'];
  const { output } = await spawnServer({ PORT: new URL(request.url).port }, command).exit;

  await expect
    .poll(async () => (await api.post('/dev/push-messages').send({ pushToken })).body.messages)
    .toEqual([
      {
        id: expect.any(Number),
        title: expect.stringMatching(/ – Gols$/),
        body: 'Gols',
        incidentId: JSON.parse(output).incidentId,
      },
    ]);
});

test('a source that is explicitly off is not simulated', async () => {
  const api = await startDevServer();

  const { states } = (await api.get('/states')).body;

  expect(states.filter((state) => state.sourceConfigured)).toMatchObject([{ code: 'B' }]);
});

test('another origin may call the API', async () => {
  const api = await startDevServer();

  const { headers } = await api.options('/subscription').set('Origin', 'http://localhost:8081');

  expect(headers['access-control-allow-origin']).toBe('*');
});
