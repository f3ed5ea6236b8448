import { beforeEach, expect, test } from 'vitest';
import { outbox } from '../../src/db/schema/outbox.js';
import { subscriptions } from '../../src/db/schema/subscriptions.js';
import { setUpFrozenClock } from '../support/clock.js';
import { createIngestHelpers, createReportedIncident, GOLS, WEIDEN } from '../support/feeds.js';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestNow } = createIngestHelpers(database);
setUpFrozenClock();

const pushToken = 'fcm:instance-1:APA91b_token';
const subscription = { pushToken, departmentIds: [GOLS.id] };

let api;
beforeEach(async () => {
  api = await startTestApi(database);
  await api.put('/subscription').send(subscription).expect(204);
});

function listSubscriptions() {
  return database.select().from(subscriptions);
}

function createDepartmentIds(idCount) {
  return Array.from({ length: idCount }, (_, index) => `b-${index}`);
}

test('a repeated PUT leaves one subscription', async () => {
  await api.put('/subscription').send(subscription).expect(204);

  expect(await listSubscriptions()).toMatchObject([subscription]);
});

test.each([[[WEIDEN.id]], [[]], [createDepartmentIds(50)]])(
  'PUT replaces the departments (case %#)',
  async (departmentIds) => {
    await api.put('/subscription').send({ pushToken, departmentIds }).expect(204);

    expect(await listSubscriptions()).toMatchObject([{ departmentIds }]);
  },
);

test.each([
  ['51 departments', { departmentIds: createDepartmentIds(51) }, 400, /^departmentIds: /],
  ['a control character in an id', { departmentIds: ['b-\0'] }, 400, /^departmentIds\.0: /],
  ['a token without a provider', { pushToken: 'token' }, 400, /^pushToken: /],
  ['a token with a slash', { pushToken: 'apns:a/b' }, 400, /^pushToken: /],
  ['a body over 16 KB', { departmentIds: [], padding: 'x'.repeat(16_384) }, 413, /16 KB/],
])('PUT with %s is refused and changes nothing', async (_name, overrides, status, detail) => {
  const { body } = await api.put('/subscription').send({ ...subscription, ...overrides });

  expect(body).toMatchObject({ status, detail: expect.stringMatching(detail) });
  expect(await listSubscriptions()).toMatchObject([subscription]);
});

test('truncated JSON is a 400 that does not quote the body', async () => {
  const { body } = await api.put('/subscription').type('json').send(`{"pushToken":"${pushToken}`);

  expect(body).toMatchObject({ status: 400, detail: 'The body is not a valid JSON object.' });
});

test('DELETE removes the subscription and its outbox rows', async () => {
  await ingestNow([createReportedIncident()]);
  expect(await database.$count(outbox)).toBe(1);

  await api.delete('/subscription').send({ pushToken }).expect(204);

  expect([await database.$count(subscriptions), await database.$count(outbox)]).toEqual([0, 0]);
});

test('DELETE of an unknown token succeeds and leaves other subscriptions', async () => {
  await api.delete('/subscription').send({ pushToken: 'apns:unknown' }).expect(204);

  expect(await listSubscriptions()).toMatchObject([subscription]);
});
