import { expect, test } from 'vitest';
import { WIRE_FORMATS } from '../../dev/simulator/formats/wireFormats.js';
import { seedHistory } from '../../dev/simulator/history.js';
import { SimulatedSource } from '../../dev/simulator/simulatedSource.js';
import { sources } from '../../src/db/schema/sources.js';
import { ingestFeed } from '../../src/ingest/ingestFeed.js';
import { updateSource } from '../../src/ingest/sourceStore.js';
import { SOURCE_ADAPTERS } from '../../src/sources/adapters.js';
import { STATE_CODES } from '../../src/states/states.js';
import { getViennaDate } from '../../src/time/vienna.js';
import { getTimeAtMinute, MINUTES_PER_DAY, START_TIME } from '../support/clock.js';
import { createIngestHelpers } from '../support/feeds.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { listStoredIncidents } = createIngestHelpers(database);

async function countAlarmDates() {
  const incidents = await listStoredIncidents();
  return new Set(incidents.map(({ alarmAt }) => getViennaDate(alarmAt))).size;
}

test('the first seeding covers today and the 30 days before', async () => {
  await seedHistory(database, START_TIME, ['V']);

  expect(await countAlarmDates()).toBe(31);
  expect(await database.select().from(sources)).toMatchObject([
    { firstOkAt: getTimeAtMinute(-30 * MINUTES_PER_DAY) },
  ]);
});

test('an immediate restart changes no incident', async () => {
  await seedHistory(database, START_TIME, ['V']);
  const incidents = await listStoredIncidents();

  await seedHistory(database, new Date(START_TIME.getTime() + 1), ['V']);

  expect(await listStoredIncidents()).toEqual(incidents);
});

test('a restart after three days fills the gap', async () => {
  await seedHistory(database, START_TIME, ['V']);

  await seedHistory(database, getTimeAtMinute(3 * MINUTES_PER_DAY), ['V']);

  expect(await countAlarmDates()).toBe(34);
});

test('a restart ends the incidents that ended in the meantime', async () => {
  await seedHistory(database, START_TIME, ['V']);

  await seedHistory(database, getTimeAtMinute(MINUTES_PER_DAY), ['V']);

  const earlierIncidents = (await listStoredIncidents()).filter(
    ({ alarmAt }) => alarmAt < START_TIME,
  );
  expect(new Set(earlierIncidents.map(({ status }) => status))).toEqual(new Set(['ended']));
});

test.each(STATE_CODES)('the first poll of %s continues the seeded incidents', async (stateCode) => {
  await updateSource(database, stateCode, { lastOkAt: getTimeAtMinute(-MINUTES_PER_DAY) });
  await seedHistory(database, START_TIME, [stateCode]);
  const listedIncidents = new SimulatedSource(stateCode, true).listIncidents(START_TIME);
  const body = WIRE_FORMATS[stateCode].renderFeed(listedIncidents, START_TIME);
  const feed = SOURCE_ADAPTERS[stateCode].parseFeed(body, START_TIME);

  expect(await ingestFeed(database, stateCode, feed, START_TIME)).toEqual({
    isAccepted: true,
    changedIncidentCount: 0,
  });
});
