import { beforeEach, describe, expect, test } from 'vitest';
import { upsertDepartments } from '../../src/departments/upsertDepartments.js';
import {
  MINUTES_PER_DAY,
  setClockToMinute,
  setUpFrozenClock,
  START_TIME,
} from '../support/clock.js';
import {
  createAlarmTime,
  createDepartment,
  createIngestHelpers,
  createReportedIncident,
  GOLS,
  WEIDEN,
} from '../support/feeds.js';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestNow } = createIngestHelpers(database);
setUpFrozenClock();

let api;
beforeEach(async () => {
  api = await startTestApi(database);
});

describe('search', () => {
  function storeNames(names) {
    return upsertDepartments(
      database,
      names.map((name) => createDepartment(name)),
    );
  }

  async function searchNames(query) {
    const { body } = await api.get('/departments').query({ q: query }).expect(200);
    return body.departments.map((department) => department.name);
  }

  test.each([
    ['  GOLS ', 'Gols'],
    ['FF Gols', 'Gols'],
    ['Freiwillige Feuerwehr Gols', 'Gols'],
    ['gols feuerwehr', 'Gols'],
    ['Zirbenau', 'FF Zirbenau'],
    ['Feuerwehr Zirbenau', 'FF Zirbenau'],
    ['gross siegharts', 'Groß-Siegharts'],
    ['Großsiegharts', 'Groß-Siegharts'],
    ['Muehldorf', 'Mühldorf'],
    ['muhldorf', 'Mühldorf'],
    ['Mu\u0308hldorf', 'Mühldorf'],
    ['Sankt Pölten', 'St. Pölten-Stadt'],
    ['st.poelten', 'St. Pölten-Stadt'],
    ['Stadt Pölten', 'St. Pölten-Stadt'],
  ])('"%s" finds %s', async (query, expectedName) => {
    await storeNames(['Gols', 'FF Zirbenau', 'Groß-Siegharts', 'Mühldorf', 'St. Pölten-Stadt']);

    expect(await searchNames(query)).toEqual([expectedName]);
  });

  test.each([
    ['Sank', 'Sankt Margarethen'],
    ['erbrunn', 'Bad Sauerbrunn'],
    ['Neufeld an der Leitha', 'Neufeld a.d. Leitha'],
    ['Neufeld a. d. Leitha', 'Neufeld an der Leitha'],
    ['Siget in der Wart', 'Siget i.d. Wart'],
    ['Haslau an der Donau', 'Haslau/Donau'],
    ['Tulln an der Donau', 'Tulln-Stadt'],
    ['Wolkersdorf im Weinviertel', 'Wolkersdorf'],
    ['Wr. Neustadt', 'Wiener Neustadt'],
    ['Großweiden', 'Gr. Weiden'],
    ['Gr', 'Grein'],
    ['F.F. Baden', 'Baden-Stadt'],
  ])('the partial or differently abbreviated "%s" finds %s', async (query, name) => {
    await storeNames(['Gols', name]);

    expect(await searchNames(query)).toEqual([name]);
  });

  test('ranks an exact name, a prefix, a word, the municipality and a substring in this order', async () => {
    await storeNames(['Altbaden', 'Alland bei Baden', 'Baden-Leesdorf', 'Baden']);
    await upsertDepartments(database, [createDepartment('Weikersdorf', { municipality: 'Baden' })]);

    expect(await searchNames('Baden')).toEqual([
      'Baden',
      'Baden-Leesdorf',
      'Alland bei Baden',
      'Weikersdorf',
      'Altbaden',
    ]);
  });

  test('ranks the name with the typed qualifier above its namesake', async () => {
    await storeNames(['Waidhofen/Thaya', 'Waidhofen/Ybbs']);

    expect(await searchNames('Waidhofen an der Ybbs')).toEqual([
      'Waidhofen/Ybbs',
      'Waidhofen/Thaya',
    ]);
  });

  test.each(['%%', '__', 'G_ls', 'Go%', '\\\\', '\0\0', "' or 1=1 --"])(
    '%j is plain text and matches nothing',
    async (query) => {
      await storeNames(['Gols']);

      expect(await searchNames(query)).toEqual([]);
    },
  );

  test.each([
    [50, false],
    [51, true],
  ])('%i matches give 50 results with hasMore %s', async (matchCount, hasMore) => {
    await storeNames(Array.from({ length: matchCount }, (_, index) => `Dorf ${index}`));

    const { body } = await api.get('/departments?q=dorf');

    expect([body.departments.length, body.hasMore]).toEqual([50, hasMore]);
  });

  test.each(['', 'q=B', 'q=%20B%20', 'q=o%CC%88'])('?%s is a 400 that names q', async (query) => {
    const { body } = await api.get(`/departments?${query}`);

    expect(body).toMatchObject({ status: 400, detail: expect.stringMatching(/^q: /) });
  });
});

describe('/departments/{id}/incidents', () => {
  test('lists the incidents of that department, newest first', async () => {
    await ingestNow([
      createReportedIncident({ sourceId: '1', typeText: 'Older', status: 'ended' }),
      createReportedIncident({
        sourceId: '2',
        typeText: 'Newer',
        alarmTime: createAlarmTime(START_TIME),
      }),
      createReportedIncident({ sourceId: '3', departments: [WEIDEN] }),
    ]);

    const { body } = await api.get(`/departments/${GOLS.id}/incidents`);

    expect(body.incidents.map((incident) => incident.typeText)).toEqual(['Newer', 'Older']);
  });

  test('returns the department alone when its incidents are older than 30 days', async () => {
    await ingestNow([createReportedIncident({ status: 'ended' })]);
    setClockToMinute(30 * MINUTES_PER_DAY);

    const { body } = await api.get(`/departments/${GOLS.id}/incidents`);

    expect(body).toEqual({ department: GOLS, incidents: [] });
  });

  test('an unknown department is a 404', async () => {
    expect((await api.get('/departments/b-unknown/incidents')).status).toBe(404);
  });
});
