import { beforeEach, expect, test } from 'vitest';
import { createIncidentId } from '../../src/incidents/incidentId.js';
import { setUpFrozenClock } from '../support/clock.js';
import { createIngestHelpers, createReportedIncident } from '../support/feeds.js';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import { writeWebExport } from '../support/webExport.js';

const { database } = await setUpTestDatabase();
const { ingestNow } = createIngestHelpers(database);
setUpFrozenClock();

const INCIDENT_PATH = `/incident/${createIncidentId('B', '1')}`;

let api;
beforeEach(async () => {
  api = await startTestApi(database, {
    WEB_DIRECTORY: writeWebExport(),
    PUBLIC_URL: 'https://example.org',
  });
});

async function getOpenGraphTags(path) {
  const matches = (await api.get(path)).text.matchAll(
    /<meta property="og:(.+?)" content="([^"]*)">/g,
  );
  return Object.fromEntries([...matches].map((match) => match.slice(1)));
}

async function getIncidentTags(overrides) {
  await ingestNow([createReportedIncident(overrides)]);
  return getOpenGraphTags(INCIDENT_PATH);
}

test('an incident preview names type, location, Vienna time and source', async () => {
  expect(await getIncidentTags()).toMatchObject({
    title: 'Kaminbrand – Gols',
    description:
      'Inoffizielle Übersicht von Einsatzblick. Alarmiert am 12.05.2026 um 13:59 Uhr. Quelle: Landessicherheitszentrale Burgenland.',
    url: `https://example.org${INCIDENT_PATH}`,
    image: 'https://example.org/link-preview.png',
  });
});

test('a district is not presented as its town', async () => {
  const { title } = await getIncidentTags({ municipality: null });

  expect(title).toBe('Kaminbrand – Bezirk Neusiedl am See');
});

test('the exported title is replaced', async () => {
  await ingestNow([createReportedIncident()]);

  const { text } = await api.get(INCIDENT_PATH);

  expect(text.match(/<title>.*?<\/title>/g)).toEqual([
    '<title>Kaminbrand – Gols · Einsatzblick</title>',
  ]);
});

test.each([
  [{ kind: 'date', date: '2026-05-12' }, '. Alarmiert am 12.05.2026. '],
  [{ kind: 'missing' }, '. Erstmals gesehen am 12.05.2026 um 14:00 Uhr. '],
])('the alarm time %o is not presented as exact', async (alarmTime, expected) => {
  expect((await getIncidentTags({ alarmTime })).description).toContain(expected);
});

test.each([
  [false, 'Übung oder Probe: Kaminbrand – Gols'],
  [true, 'Möglicherweise Übung: Kaminbrand – Gols'],
])('a drill with isDrillUncertain %s is marked', async (isDrillUncertain, expected) => {
  expect((await getIncidentTags({ isDrill: true, isDrillUncertain })).title).toBe(expected);
});

test('markup and replacement patterns in source text stay text', async () => {
  await ingestNow([createReportedIncident({ typeText: '"><script>$` $&' })]);
  const escapedTitle = '&quot;&gt;&lt;script&gt;$` $&amp; – Gols';

  const { text } = await api.get(INCIDENT_PATH);

  expect(text).toContain(`<title>${escapedTitle}`);
  expect(text).toContain(`content="${escapedTitle}"`);
});

test.each([
  ['/state/oo', 'Gemeldete Feuerwehreinsätze in Oberösterreich'],
  ['/state/ST', 'Gemeldete Feuerwehreinsätze in der Steiermark'],
  ['/state/B', 'Gemeldete Feuerwehreinsätze im Burgenland'],
  ['/state/W', 'Gemeldete Feuerwehreinsätze in Österreich'],
  ['/incident/%00', 'Gemeldete Feuerwehreinsätze in Österreich'],
  ['/settings', 'Gemeldete Feuerwehreinsätze in Österreich'],
])('%s has the title "%s" and the disclaimer', async (path, title) => {
  expect(await getOpenGraphTags(path)).toMatchObject({
    title,
    description: expect.stringMatching(/^Inoffizielle Übersicht von Einsatzblick/),
  });
});

test('the preview of a state without a source says so', async () => {
  const { description } = await getOpenGraphTags('/state/T');

  expect(description).toContain('keine Datenquelle angebunden');
});
