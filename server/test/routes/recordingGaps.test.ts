import { beforeEach, expect, test } from 'vitest';
import { runMaintenance } from '../../src/ingest/maintenance.js';
import {
  getTimeAtMinute,
  MINUTES_PER_DAY,
  setClockToMinute,
  setUpFrozenClock,
} from '../support/clock.js';
import { createIngestHelpers } from '../support/feeds.js';
import { startTestApi } from '../support/testApi.js';
import { createTestConfig } from '../support/testConfig.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestAtMinute } = createIngestHelpers(database);
setUpFrozenClock();

let api;
beforeEach(async () => {
  api = await startTestApi(database);
});

async function pollAtMinutes(minutes, options) {
  for (const minute of minutes) await ingestAtMinute(minute, [], options);
}

async function listGaps(date = '2026-05-12') {
  return (await api.get('/history').query({ state: 'B', date })).body.recordingGaps;
}

function createGap(startMinute, endMinute) {
  return {
    startedAt: getTimeAtMinute(startMinute).toISOString(),
    endedAt: getTimeAtMinute(endMinute).toISOString(),
  };
}

test('the history lists the periods between distant successful polls, oldest first', async () => {
  await pollAtMinutes([0, 10, 11, 200]);

  expect(await listGaps()).toEqual([createGap(0, 10), createGap(11, 200)]);
});

test('polls less than 10 minutes apart leave no gap', async () => {
  await pollAtMinutes([0, 9, 18]);

  expect(await listGaps()).toEqual([]);
});

test('an ignored response does not end a gap', async () => {
  await ingestAtMinute(0, [], { sourceUpdatedAt: getTimeAtMinute(0) });
  await ingestAtMinute(15, [], { sourceUpdatedAt: getTimeAtMinute(-5) });
  await ingestAtMinute(30, [], { sourceUpdatedAt: getTimeAtMinute(30) });

  expect(await listGaps()).toEqual([createGap(0, 30)]);
});

test("another state's gap is not listed", async () => {
  await pollAtMinutes([0, 60], { stateCode: 'OO' });

  expect(await listGaps()).toEqual([]);
});

test.each([
  ['2026-05-11', 0],
  ['2026-05-12', 1],
  ['2026-05-13', 1],
  ['2026-05-14', 1],
  ['2026-05-15', 0],
])('with an outage from May 12 to 14, %s lists %i gaps', async (date, expectedCount) => {
  await pollAtMinutes([0, 2 * MINUTES_PER_DAY]);

  expect(await listGaps(date)).toHaveLength(expectedCount);
});

test.each([
  [29, 1],
  [31, 0],
])('%i days after an outage, maintenance leaves %i gaps', async (dayCount, expectedCount) => {
  await pollAtMinutes([0, 60]);
  setClockToMinute(dayCount * MINUTES_PER_DAY);

  await runMaintenance(database, createTestConfig().sourceUrls);

  expect(await listGaps()).toHaveLength(expectedCount);
});
