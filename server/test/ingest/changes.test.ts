import fc from 'fast-check';
import { expect, test } from 'vitest';
import { departments } from '../../src/db/schema/departments.js';
import { previewFeed } from '../../src/ingest/previewFeed.js';
import { listActiveIncidents } from '../../src/incidents/queries.js';
import { getTimeAtMinute, setUpFrozenClock, START_TIME } from '../support/clock.js';
import {
  createAlarmTime,
  createDepartment,
  createFeed,
  createIngestHelpers,
  createReportedIncident,
  GOLS,
  WEIDEN,
} from '../support/feeds.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestAtMinute, listStoredIncidents } = createIngestHelpers(database);
setUpFrozenClock();

/** `xmin` changes whenever PostgreSQL writes a new version of a row. */
async function listRowVersions() {
  const { rows } = await database.$client.query(
    'select id, xmin::text from incidents union all select id, xmin::text from departments order by id',
  );
  return rows;
}

test('a changed row updates its incident and both timestamps', async () => {
  const sourceUpdatedAt = getTimeAtMinute(0.5);
  await ingestAtMinute(0, [createReportedIncident({ typeCode: 'B1' })]);
  await ingestAtMinute(1, [createReportedIncident({ typeCode: 'B3' })], { sourceUpdatedAt });

  expect(await listStoredIncidents()).toMatchObject([
    { typeCode: 'B3', fetchedAt: getTimeAtMinute(1), sourceUpdatedAt },
  ]);
});

test('reordered departments rewrite no row', async () => {
  await ingestAtMinute(0, [createReportedIncident({ departments: [GOLS, WEIDEN] })]);
  const rowVersions = await listRowVersions();

  await ingestAtMinute(1, [createReportedIncident({ departments: [WEIDEN, GOLS] })]);

  expect(await listRowVersions()).toEqual(rowVersions);
});

test('a poll that says nothing about departments retains the known ones', async () => {
  await ingestAtMinute(0, [createReportedIncident({ departments: [GOLS] })]);
  await ingestAtMinute(1, [createReportedIncident({ departments: null })]);

  expect(await listStoredIncidents()).toMatchObject([{ departmentIds: [GOLS.id] }]);
});

test('a department that the source removes leaves the incident', async () => {
  await ingestAtMinute(0, [createReportedIncident({ departments: [GOLS, WEIDEN] })]);
  await ingestAtMinute(1, [createReportedIncident({ departments: [WEIDEN] })]);

  expect(await listStoredIncidents()).toMatchObject([{ departmentIds: [WEIDEN.id] }]);
});

test('a renamed department retains its known municipality and district', async () => {
  const location = { municipality: 'Gols', districtId: '107' };
  await ingestAtMinute(0, [createReportedIncident({ departments: [{ ...GOLS, ...location }] })]);
  await ingestAtMinute(1, [
    createReportedIncident({ departments: [{ ...GOLS, name: 'Gols Ort' }] }),
  ]);

  expect(await database.select().from(departments)).toMatchObject([
    { name: 'Gols Ort', ...location },
  ]);
});

test('a department with two names in one response takes that of the latest alarm', async () => {
  const latestRow = createReportedIncident({
    sourceId: '2',
    alarmTime: createAlarmTime(START_TIME),
    departments: [{ ...GOLS, name: 'Gols Ort' }],
  });

  await ingestAtMinute(0, [latestRow, createReportedIncident()]);

  expect(await database.select().from(departments)).toMatchObject([{ name: 'Gols Ort' }]);
});

test('a response with more values than one statement has parameters is stored completely', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) =>
    createReportedIncident({ sourceId: `${index}`, departments: [createDepartment(`${index}`)] }),
  );

  await ingestAtMinute(0, rows);

  expect(await listStoredIncidents()).toHaveLength(3000);
});

test('the preview of a feed equals what the API publishes after ingesting it', async () => {
  const rows = [createReportedIncident({ departments: [GOLS, WEIDEN] })];
  await ingestAtMinute(0, rows);
  const [published] = await listActiveIncidents(database, 'B');

  expect(previewFeed('B', createFeed(rows), START_TIME)).toEqual([{ ...published, sourceId: '1' }]);
});

const instantArbitrary = fc.integer({ min: -600, max: 600 }).map(getTimeAtMinute);

const rowArbitrary = fc
  .record({
    sourceId: fc.constantFrom('1', '2', '3', '4', '5'),
    status: fc.constantFrom('active', 'ended'),
    typeText: fc.option(fc.string({ unit: 'grapheme' })),
    isDrill: fc.boolean(),
    lat: fc.option(fc.double({ min: 46, max: 49, noNaN: true })),
    endedAt: fc.oneof(fc.constant(null), instantArbitrary),
    departments: fc.option(fc.shuffledSubarray([GOLS, WEIDEN])),
    alarmTime: fc.oneof(
      instantArbitrary.map(createAlarmTime),
      fc.constantFrom(
        { kind: 'missing' },
        { kind: 'date', date: '2026-05-12' },
        { kind: 'ambiguous', earlierInstant: START_TIME, laterInstant: getTimeAtMinute(60) },
      ),
    ),
  })
  .map(createReportedIncident);

test('ingesting any response twice changes nothing', async () => {
  let minute = 0;
  function ingestNextPoll(rows) {
    minute += 1;
    return ingestAtMinute(minute, rows, { sourceUpdatedAt: getTimeAtMinute(minute) });
  }

  const property = fc.asyncProperty(fc.array(rowArbitrary, { maxLength: 5 }), async (rows) => {
    await ingestNextPoll(rows);
    const rowVersions = await listRowVersions();
    await ingestNextPoll(rows);
    expect(await listRowVersions()).toEqual(rowVersions);
  });

  await fc.assert(property, { seed: 122, numRuns: 80 });
});
