import { expect, test } from 'vitest';
import { sources } from '../../src/db/schema/sources.js';
import { ingestFeed } from '../../src/ingest/ingestFeed.js';
import { getTimeAtMinute, setUpFrozenClock } from '../support/clock.js';
import { createFeed, createIngestHelpers, createReportedIncident } from '../support/feeds.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestAtMinute, listStoredIncidents } = createIngestHelpers(database);
setUpFrozenClock();

function ingestWithTimestamp(pollMinute, timestampMinute, rows = []) {
  return ingestAtMinute(pollMinute, rows, { sourceUpdatedAt: getTimeAtMinute(timestampMinute) });
}

async function getLastOkAt() {
  const [source] = await database.select().from(sources);
  return source.lastOkAt;
}

test('a response older than the last accepted one ends nothing', async () => {
  await ingestWithTimestamp(0, 0, [createReportedIncident()]);
  await ingestWithTimestamp(1, -20);

  expect(await listStoredIncidents()).toMatchObject([{ status: 'active' }]);
});

test('a response older than the last accepted one does not advance lastOkAt', async () => {
  await ingestWithTimestamp(0, 0);
  await ingestWithTimestamp(1, -20);

  expect(await getLastOkAt()).toEqual(getTimeAtMinute(0));
});

test('an unchanged timestamp advances lastOkAt for 30 minutes only', async () => {
  await ingestWithTimestamp(0, -5);
  await ingestWithTimestamp(29, -5);
  await ingestWithTimestamp(30, -5);

  expect(await getLastOkAt()).toEqual(getTimeAtMinute(29));
});

test('a frozen source is accepted again when its timestamp advances', async () => {
  await ingestWithTimestamp(0, 0);
  await ingestWithTimestamp(40, 0);
  await ingestWithTimestamp(41, 41);

  expect(await getLastOkAt()).toEqual(getTimeAtMinute(41));
});

test('a timestamp in the future does not block later responses', async () => {
  await ingestWithTimestamp(0, 600);
  await ingestWithTimestamp(1, 1);

  expect(await getLastOkAt()).toEqual(getTimeAtMinute(1));
});

test('a slow poll that completes after a later one ends nothing', async () => {
  await ingestAtMinute(1, [createReportedIncident()]);
  await ingestFeed(database, 'B', createFeed([]), getTimeAtMinute(0));

  expect(await listStoredIncidents()).toMatchObject([{ status: 'active' }]);
});

test('polls are accepted after the server clock was set back', async () => {
  await ingestAtMinute(600, []);
  await ingestAtMinute(1, []);

  expect(await getLastOkAt()).toEqual(getTimeAtMinute(1));
});
