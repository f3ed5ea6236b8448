import { setTimeout } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { parseDetail } from '../../src/sources/lowerAustria/departments.js';
import { parseZone } from '../../src/sources/lowerAustria/zones.js';
import { fetchDetails } from '../../src/sources/lowerAustria/fetchDetails.js';
import { SourceError } from '../../src/sources/sourceError.js';
import { getTimeAtMinute, START_TIME } from '../support/clock.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { lowerAustria } from './support/fixtures.js';

function buildDetail(unitNames) {
  const Dispo = unitNames.map((n) => ({ n, s: '1', dt: '12.05.2026 13:4x:xx', at: 'own' }));
  return JSON.stringify({ n: '510', Dispo });
}

describe('parseDetail', () => {
  const parseUnits = (unitNames, zone = '08') =>
    parseDetail(buildDetail(unitNames), parseZone(zone));

  test('all forms of a name give one department', () => {
    const unitNames = [
      'Eggenburg (FF)',
      'Eggenburg (FW)',
      'FF Eggenburg',
      'Feuerwehr Eggenburg',
      '089999 Eggenburg',
    ];

    expect(parseUnits(unitNames)).toEqual([
      {
        id: 'no-eggenburg',
        name: 'Eggenburg',
        stateCode: 'NO',
        municipality: 'Eggenburg',
        districtId: '311',
      },
    ]);
  });

  test.each(['Eggenburg (RLFA 2000)', 'Tank 1 (Eggenburg)', '', null])(
    'the unit "%s" is no department',
    (unitName) => {
      expect(parseUnits([unitName])).toEqual([]);
    },
  );

  test('a platoon in parentheses is no vehicle', () => {
    expect(parseUnits(['Musterstadt (2. Zug)'])).toMatchObject([{ id: 'no-musterstadt-2-zug' }]);
  });

  test('a department outside its zone retains its id and gets no district', () => {
    expect(parseUnits(['Eggenburg'], '07')).toMatchObject([
      { id: 'no-eggenburg', municipality: null, districtId: null },
    ]);
  });

  test.each([
    ['in the zone of one namesake', '08', 'no-08-winkl', '311'],
    ['in the zone of the other', '19', 'no-19-winkl', '321'],
    ['in a former zone', '061', 'no-19-winkl', '321'],
    ['beside the zone of one namesake', '20', 'no-08-winkl', '311'],
    ['beside the zones of both', '07', 'no-winkl', null],
    ['far from both', '02', 'no-winkl', null],
    ['without a zone', null, 'no-winkl', null],
  ])('a repeated name %s (%s) is %s', (_relation, zone, id, districtId) => {
    expect(parseUnits(['Winkl'], zone)).toMatchObject([{ id, name: 'Winkl', districtId }]);
  });

  test('a name that repeats within one zone has the same id everywhere', () => {
    expect(parseUnits(['Thal'], '05')).toEqual(parseUnits(['Thal'], '21'));
  });

  test('a village department does not get the municipality of the same name', () => {
    expect(parseUnits(['Pyhra'], '17')).toMatchObject([{ municipality: null }]);
  });

  test('an incident without `Dispo` has no departments', () => {
    expect(parseDetail('{"n":"510"}', null)).toEqual([]);
  });

  test('an error body is not an incident without departments', () => {
    expect(() => parseDetail('{"error":"busy"}', null)).toThrow(SourceError);
  });
});

describe('fetchDetails', () => {
  const sendDetail = (response) => response.end(buildDetail(['Eggenburg']));

  function buildRows(rowCount) {
    return Array.from({ length: rowCount }, (_, index) => ({ n: `${index}`, i: `${index}` }));
  }

  function buildStoredIncident(sourceId, { alarmMinute = -15, detailMinute, departmentIds = [] }) {
    const detailFetchedAt = detailMinute === null ? null : getTimeAtMinute(detailMinute);
    return { sourceId, alarmAt: getTimeAtMinute(alarmMinute), detailFetchedAt, departmentIds };
  }

  async function runFetchDetails(
    rows,
    { storedIncidents = [], sendResponse = sendDetail, totalTimeoutMs = 50_000 } = {},
  ) {
    const requestUrls = [];
    const origin = await startLoopbackServer((request, response) => {
      requestUrls.push(request.url);
      sendResponse(response);
    });
    const { signal } = new AbortController();
    const context = {
      listUrl: `${origin}/mobile/list.ashx?key=1`,
      fetchedAt: START_TIME,
      storedIncidents,
      signal,
    };
    const feed = await fetchDetails(lowerAustria.parseRows(rows), context, totalTimeoutMs);
    return { ...feed, requestUrls };
  }

  test('a new incident gets its departments', async () => {
    const { incidents } = await runFetchDetails([{}]);

    expect(incidents).toMatchObject([{ departments: [{ id: 'no-eggenburg' }] }]);
  });

  test('the URL is relative to the list URL and has the encoded token', async () => {
    const { requestUrls } = await runFetchDetails([{ i: 'a+b/c==' }]);

    expect(requestUrls).toEqual(['/mobile/getEinsatzData.ashx?id=a%2Bb%2Fc%3D%3D']);
  });

  test('a row without a token causes no request', async () => {
    expect((await runFetchDetails([{ i: '' }])).requestUrls).toEqual([]);
  });

  test('a failed request leaves the departments unknown and adds a warning', async () => {
    const sendResponse = (response) => response.writeHead(500).end();

    expect(await runFetchDetails([{}], { sendResponse })).toMatchObject({
      incidents: [{ sourceId: '510', departments: null }],
      warnings: ['Details of incident 510 are unavailable: Response has HTTP status 500'],
    });
  });

  test('a response without units does not erase the known departments', async () => {
    const stored = buildStoredIncident('510', { detailMinute: -5, departmentIds: ['no-retz'] });
    const sendResponse = (response) => response.end(buildDetail([]));

    const { incidents } = await runFetchDetails([{}], { storedIncidents: [stored], sendResponse });

    expect(incidents).toMatchObject([{ departments: null }]);
  });

  test('without a zone, the location attributes a repeated department name', async () => {
    const sendResponse = (response) => response.end(buildDetail(['Mistelbach']));

    const { incidents } = await runFetchDetails([{ o: 'Mistelbach', b: '' }], { sendResponse });

    expect(incidents).toMatchObject([{ departments: [{ id: 'no-13-mistelbach' }] }]);
  });

  test.each([
    { alarmMinute: -15, detailMinute: null, requestCount: 1 },
    { alarmMinute: -15, detailMinute: -1, requestCount: 0 },
    { alarmMinute: -15, detailMinute: -2, requestCount: 1 },
    { alarmMinute: -90, detailMinute: -5, requestCount: 0 },
    { alarmMinute: -90, detailMinute: -6, requestCount: 1 },
  ])(
    'an alarm at minute $alarmMinute with details of minute $detailMinute causes $requestCount requests',
    async ({ requestCount, ...minutes }) => {
      const storedIncidents = [buildStoredIncident('510', minutes)];

      expect((await runFetchDetails([{}], { storedIncidents })).requestUrls).toHaveLength(
        requestCount,
      );
    },
  );

  test('one poll sends at most 25 requests', async () => {
    expect((await runFetchDetails(buildRows(40))).requestUrls).toHaveLength(25);
  });

  test('a new incident takes precedence over overdue ones', async () => {
    const rows = buildRows(40);
    const storedIncidents = rows
      .slice(0, -1)
      .map(({ n }) => buildStoredIncident(n, { detailMinute: -10 }));

    const { incidents } = await runFetchDetails(rows, { storedIncidents });

    expect(incidents.at(-1).departments).toHaveLength(1);
  });

  test('at most four requests run at a time', async () => {
    let openCount = 0;
    let maxOpenCount = 0;
    async function sendResponse(response) {
      maxOpenCount = Math.max(maxOpenCount, ++openCount);
      await setTimeout(20);
      openCount -= 1;
      sendDetail(response);
    }

    await runFetchDetails(buildRows(12), { sendResponse });

    expect(maxOpenCount).toBeLessThanOrEqual(4);
  });

  test('one timeout limits all requests together', async () => {
    const sendResponse = (response) => response.write('{');

    const { warnings } = await runFetchDetails(buildRows(25), {
      sendResponse,
      totalTimeoutMs: 100,
    });

    expect(warnings).toEqual(Array(25).fill(expect.stringContaining('exceeded 100 ms in total')));
  });
});
