import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createIncidentId } from '../../src/incidents/incidentId.js';
import {
  MINUTES_PER_DAY,
  setClockToMinute,
  setUpFrozenClock,
  START_TIME,
} from '../support/clock.js';
import {
  createAlarmTime,
  createIngestHelpers,
  createReportedIncident,
  GOLS,
  WEIDEN,
} from '../support/feeds.js';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestNow, ingestAtMinute } = createIngestHelpers(database);
setUpFrozenClock();

let api;
beforeEach(async () => {
  api = await startTestApi(database);
});

describe('/incidents/{id}', () => {
  const id = createIncidentId('B', '1');

  test('returns every published field and no internal one', async () => {
    await ingestNow([createReportedIncident({ departments: [WEIDEN, GOLS] })]);

    expect((await api.get(`/incidents/${id}`)).body).toEqual({
      id,
      stateCode: 'B',
      districtId: '107',
      municipality: 'Gols',
      locationText: null,
      type: 'fire',
      typeCode: 'B1',
      typeText: 'Kaminbrand',
      isDrill: false,
      isDrillUncertain: false,
      lat: 47.9,
      lon: 16.91,
      locationPrecision: 'municipality',
      alarmAt: '2026-05-12T11:59:00.000Z',
      alarmTimePrecision: 'exact',
      endedAt: null,
      endTimePrecision: null,
      status: 'active',
      departmentIds: ['b-weiden', 'b-gols'],
      departments: [
        { id: 'b-weiden', name: 'Weiden' },
        { id: 'b-gols', name: 'Gols' },
      ],
      sourceUpdatedAt: null,
      fetchedAt: '2026-05-12T12:00:00.000Z',
    });
  });

  test('an unknown id is a problem with status 404', async () => {
    expect(await api.get(`/incidents/${id}`)).toMatchObject({
      status: 404,
      type: 'application/problem+json',
      body: { title: 'Not Found', status: 404 },
    });
  });

  test.each([
    ['ended', 404],
    ['active', 200],
  ])('an %s incident older than 30 days gives %i', async (status, expectedStatus) => {
    await ingestNow([createReportedIncident({ status })]);
    setClockToMinute(30 * MINUTES_PER_DAY);

    expect((await api.get(`/incidents/${id}`)).status).toBe(expectedStatus);
  });
});

describe('/history', () => {
  test.each([
    [24, '2026-05-12', '2026-05-11T22:00Z', '2026-05-12T22:00Z'],
    [23, '2026-03-29', '2026-03-28T23:00Z', '2026-03-29T22:00Z'],
    [25, '2026-10-25', '2026-10-24T22:00Z', '2026-10-25T23:00Z'],
  ])('covers exactly the %i hours of %s in Vienna', async (_hourCount, date, start, end) => {
    const instants = {
      before: Date.parse(start) - 1,
      first: Date.parse(start),
      last: Date.parse(end) - 1,
      after: Date.parse(end),
    };
    vi.setSystemTime(end);
    await ingestNow(
      Object.entries(instants).map(([name, instant]) =>
        createReportedIncident({
          sourceId: name,
          typeText: name,
          alarmTime: createAlarmTime(instant),
        }),
      ),
    );

    const { body } = await api.get('/history').query({ state: 'B', date });

    expect(body.incidents.map((incident) => incident.typeText)).toEqual(['last', 'first']);
  });

  test('lists the ended incidents of the requested state only', async () => {
    await ingestNow([createReportedIncident({ status: 'ended' })]);
    await ingestNow([createReportedIncident({ status: 'ended' })], { stateCode: 'OO' });

    const { body } = await api.get('/history?state=oo&date=2026-05-12');

    expect(body.incidents).toMatchObject([{ stateCode: 'OO', status: 'ended' }]);
  });

  test('recordedSince is the first successful poll', async () => {
    await ingestAtMinute(0, []);
    await ingestAtMinute(1, []);

    const { body } = await api.get('/history?state=B&date=2026-05-01');

    expect(body.recordedSince).toBe(START_TIME.toISOString());
  });

  test.each([
    ['state=B', 'date'],
    ['state=B&date=12.05.2026', 'date'],
    ['state=B&date=2026-02-30', 'date'],
    ['state=B&date=0000-01-01', 'date'],
    ['state=B&date=2026-05-12&date=2026-05-13', 'date'],
    ['state=W&date=2026-05-12', 'state'],
  ])('?%s is a 400 that names %s', async (query, parameter) => {
    const { body } = await api.get(`/history?${query}`);

    expect(body).toMatchObject({ status: 400, detail: expect.stringMatching(`^${parameter}: `) });
  });
});
