import request from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';
import { SCENARIO_NAMES } from '../../dev/simulator/scenarios.js';
import { startSimulator } from '../../dev/simulator/simulator.js';
import { previewFeed } from '../../src/ingest/previewFeed.js';
import { SOURCE_ADAPTERS } from '../../src/sources/adapters.js';
import { requestSourceBody } from '../../src/sources/request.js';
import { STATE_CODES } from '../../src/states/states.js';

async function setUpSimulator(hasBackgroundActivity = false) {
  const { url, sourceUrls, close } = await startSimulator({ port: 0, hasBackgroundActivity });
  onTestFinished(close);
  return {
    sendCommand: (name, body) => request(url).post(`/commands/${name}`).send(body),
    async pollIncidents(stateCode, timeoutMs) {
      const adapter = SOURCE_ADAPTERS[stateCode];
      const listUrl = sourceUrls[stateCode];
      const body = await requestSourceBody(listUrl, { timeoutMs });
      const fetchedAt = new Date();
      const feed = adapter.parseFeed(body, fetchedAt);
      const { signal } = new AbortController();
      const context = { listUrl, fetchedAt, storedIncidents: [], signal };
      const completeFeed = (await adapter.fetchDetails?.(feed, context)) ?? feed;
      expect(feed.warnings).toEqual([]);
      return previewFeed(stateCode, completeFeed, fetchedAt);
    },
  };
}

function selectActive(incidents) {
  return incidents.filter(({ status }) => status === 'active');
}

describe.each(STATE_CODES)('source %s', (state) => {
  test('an added incident has the id and the departments that the command returned', async () => {
    const { sendCommand, pollIncidents } = await setUpSimulator();

    const { body } = await sendCommand('incident', { state });

    expect(body.incident.departments).not.toEqual([]);
    expect(await pollIncidents(state)).toMatchObject([
      {
        id: body.incidentId,
        type: 'fire',
        locationPrecision: 'municipality',
        departments: body.incident.departments,
      },
    ]);
  });

  test('an added drill is a drill', async () => {
    const { sendCommand, pollIncidents } = await setUpSimulator();

    await sendCommand('drill', { state });

    expect(await pollIncidents(state)).toMatchObject([{ isDrill: true, isDrillUncertain: false }]);
  });

  test('the adapter reads every scenario', async () => {
    const { sendCommand, pollIncidents } = await setUpSimulator();

    for (const scenario of SCENARIO_NAMES) await sendCommand('incident', { state, scenario });

    expect(await pollIncidents(state)).toHaveLength(SCENARIO_NAMES.length);
  });

  test.each([
    ['type', { type: 'other', typeCode: null }],
    ['municipality', { lat: null, locationPrecision: 'district' }],
    ['location', { districtId: null, municipality: null, locationPrecision: 'none' }],
    ['departments', { departments: [] }],
  ])('an incident can omit its %s', async (omit, expected) => {
    const { sendCommand, pollIncidents } = await setUpSimulator();

    await sendCommand('incident', { state, omit });

    expect(await pollIncidents(state)).toMatchObject([expected]);
  });

  test('end with an id ends only that incident', async () => {
    const { sendCommand, pollIncidents } = await setUpSimulator();
    const first = await sendCommand('incident', { state });
    const second = await sendCommand('incident', { state });

    await sendCommand('end', { incidentId: first.body.incidentId });

    expect(selectActive(await pollIncidents(state))).toMatchObject([
      { id: second.body.incidentId },
    ]);
  });
});

test('an incident is located in the municipality of the requested department', async () => {
  const { sendCommand, pollIncidents } = await setUpSimulator();

  await sendCommand('incident', { state: 'b', department: 'FF Gols' });

  expect(await pollIncidents('B')).toMatchObject([
    { municipality: 'Gols', departmentIds: ['b-gols'] },
  ]);
});

test('an incident is located in the requested district', async () => {
  const { sendCommand, pollIncidents } = await setUpSimulator();

  await sendCommand('incident', { state: 'NO', districtId: 302 });

  expect(await pollIncidents('NO')).toMatchObject([{ districtId: '302' }]);
});

test('an unknown municipality is rejected by name', async () => {
  const { sendCommand } = await setUpSimulator();

  const { body } = await sendCommand('incident', { state: 'B', municipality: 'Innsbruck' });

  expect(body).toMatchObject({ status: 400, detail: expect.stringContaining('Innsbruck') });
});

test('end without an id also ends the background incidents', async () => {
  const { sendCommand, pollIncidents } = await setUpSimulator(true);
  const [incident] = selectActive(await pollIncidents('B'));

  await sendCommand('end', { state: 'B' });

  expect(await pollIncidents('B')).toContainEqual(
    expect.objectContaining({ id: incident.id, status: 'ended' }),
  );
});

test.each([
  ['status', 'HTTP status 503'],
  ['html', 'not valid JSON'],
])('fail with the mode %s fails only the named source', async (mode, cause) => {
  const { sendCommand, pollIncidents } = await setUpSimulator();

  await sendCommand('fail', { state: 'OO', mode });

  await expect(pollIncidents('OO')).rejects.toThrow(cause);
  expect(await pollIncidents('B')).toEqual([]);
});

test('delay postpones the response', async () => {
  const { sendCommand, pollIncidents } = await setUpSimulator();

  await sendCommand('delay', { state: 'T', delayMs: 600_000 });

  await expect(pollIncidents('T', 100)).rejects.toThrow('timed out');
});

test('recover ends a failure and retains the incidents', async () => {
  const { sendCommand, pollIncidents } = await setUpSimulator();
  await sendCommand('incident', { state: 'V' });
  await sendCommand('fail');

  await sendCommand('recover');

  expect(await pollIncidents('V')).toHaveLength(1);
});

test('reset removes added incidents', async () => {
  const { sendCommand, pollIncidents } = await setUpSimulator();
  await sendCommand('incident', { state: 'V' });

  await sendCommand('reset');

  expect(await pollIncidents('V')).toEqual([]);
});
