import { beforeEach, describe, expect, test, vi } from 'vitest';
import { getStateIncidentsRoute } from '../../src/incidents/schemas.js';
import { updateSource } from '../../src/ingest/sourceStore.js';
import { getStatesRoute } from '../../src/states/schemas.js';
import { setClockToMinute, setUpFrozenClock, START_TIME } from '../support/clock.js';
import { createAlarmTime, createIngestHelpers, createReportedIncident } from '../support/feeds.js';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestNow } = createIngestHelpers(database);
setUpFrozenClock();

const ROWS = [
  createReportedIncident({ sourceId: '1', typeText: 'Older' }),
  createReportedIncident({
    sourceId: '2',
    typeText: 'Newer',
    alarmTime: createAlarmTime(START_TIME),
  }),
  createReportedIncident({ sourceId: '3', status: 'ended' }),
];

let api;
beforeEach(async () => {
  api = await startTestApi(database);
});

test('/states counts the active incidents of the six states', async () => {
  await ingestNow(ROWS);

  const { body } = await api.get('/states');

  const counts = body.states.map((state) => [state.code, state.activeIncidentCount]);
  expect(Object.fromEntries(counts)).toEqual({ NO: 0, OO: 0, ST: 0, T: 0, V: 0, B: 2 });
});

test('a state lists its own active incidents, newest first', async () => {
  await ingestNow(ROWS);
  await ingestNow([createReportedIncident()], { stateCode: 'OO' });

  const { body } = await api.get('/states/B/incidents');

  expect(body.incidents.map((incident) => incident.typeText)).toEqual(['Newer', 'Older']);
});

test.each([
  ['/states', getStatesRoute],
  ['/states/B/incidents', getStateIncidentsRoute],
])('%s has exactly the documented fields', async (path, definition) => {
  await ingestNow(ROWS);

  const { body } = await api.get(path);

  expect(definition.response.parse(body)).toEqual(body);
});

test('a state code may be in lower case', async () => {
  expect((await api.get('/states/oo/incidents')).body.stateCode).toBe('OO');
});

test('an uncovered state is a 404 that names the parameter', async () => {
  const { body } = await api.get('/states/W/incidents');

  expect(body).toMatchObject({ status: 404, detail: expect.stringMatching(/^code: /) });
});

describe('the source status', () => {
  const lastOkAt = START_TIME.toISOString();

  async function expectStatus(stateCode, expected) {
    expect((await api.get(`/states/${stateCode}/incidents`)).body).toMatchObject(expected);
  }

  test('of a source without a URL is not connected', async () => {
    await expectStatus('T', { sourceConfigured: false, sourceOk: false, lastOkAt: null });
  });

  test('is not ok before the first poll', async () => {
    await expectStatus('B', { sourceConfigured: true, sourceOk: false, lastOkAt: null });
  });

  test('is ok for three minutes after a successful poll', async () => {
    await ingestNow([]);
    setClockToMinute(3);

    await expectStatus('B', { sourceOk: true, lastOkAt });
  });

  test('is not ok when the poller has stopped for longer', async () => {
    await ingestNow([]);
    setClockToMinute(3.1);

    await expectStatus('B', { sourceOk: false, lastOkAt });
  });

  test('is not ok after a failed poll', async () => {
    await ingestNow([]);
    await updateSource(database, 'B', { lastPollOk: false });

    await expectStatus('B', { sourceOk: false, lastOkAt });
  });
});

const CACHED_PATHS = ['/states', '/states/B/incidents', '/history?state=B&date=2026-05-12'];

test.each([
  ['/states/OO/incidents', '/states/B/incidents'],
  ['/history?state=OO&date=2026-05-12', '/history?state=B&date=2026-05-12'],
  ['/history?state=B&date=2026-05-11', '/history?state=B&date=2026-05-12'],
])('%s is not answered from the cache of %s', async (path, cachedPath) => {
  await ingestNow(ROWS);
  await api.get(cachedPath);

  expect((await api.get(path)).body.incidents).toEqual([]);
});

describe.each(CACHED_PATHS)('caching of %s', (path) => {
  test('requests within a second share one response', async () => {
    const firstResponse = await api.get(path);
    await ingestNow(ROWS);
    vi.setSystemTime(START_TIME.getTime() + 999);

    expect((await api.get(path)).body).toEqual(firstResponse.body);
  });

  test('a change is visible after a second', async () => {
    const { headers } = await api.get(path);
    await ingestNow(ROWS);
    vi.setSystemTime(START_TIME.getTime() + 1000);

    expect((await api.get(path).set('If-None-Match', headers.etag)).status).toBe(200);
  });

  test('unchanged content is a 304, also with the no-cache header that fetch adds', async () => {
    const { headers } = await api.get(path);
    setClockToMinute(1);

    const conditionalHeaders = { 'If-None-Match': headers.etag, 'Cache-Control': 'no-cache' };
    expect((await api.get(path).set(conditionalHeaders)).status).toBe(304);
  });

  test('a shared cache may store it briefly', async () => {
    expect((await api.get(path)).headers).toMatchObject({
      'cache-control': 'public, max-age=1, s-maxage=5',
      vary: 'Accept-Encoding',
    });
  });

  test.each([
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', undefined],
    ['gzip;q=0', undefined],
  ])('Accept-Encoding "%s" gives the encoding %s', async (acceptEncoding, expected) => {
    await ingestNow(ROWS);

    const { headers, body } = await api.get(path).set('Accept-Encoding', acceptEncoding);

    expect(headers['content-encoding']).toBe(expected);
    expect(body).toEqual((await api.get(path).set('Accept-Encoding', 'identity')).body);
  });
});
