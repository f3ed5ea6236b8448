import { describe, expect, test } from 'vitest';
import { getTimeAtMinute, setUpFrozenClock } from '../support/clock.js';
import { createIngestHelpers, createReportedIncident } from '../support/feeds.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestAtMinute, listStoredIncidents } = createIngestHelpers(database);
setUpFrozenClock();

const activeRow = createReportedIncident();
const finishedRow = createReportedIncident({ status: 'ended' });

function describeInferredEnd(minute) {
  return { status: 'ended', endedAt: getTimeAtMinute(minute), endTimePrecision: 'last_seen' };
}

test('an incident that disappears ends at the last poll that listed it', async () => {
  await ingestAtMinute(0, [activeRow]);
  await ingestAtMinute(1, [activeRow]);
  await ingestAtMinute(2, []);

  expect(await listStoredIncidents()).toMatchObject([describeInferredEnd(1)]);
});

test('an incident that is listed again is active again', async () => {
  await ingestAtMinute(0, [activeRow]);
  await ingestAtMinute(1, []);
  await ingestAtMinute(2, [activeRow]);

  expect(await listStoredIncidents()).toMatchObject([
    { status: 'active', endedAt: null, endTimePrecision: null },
  ]);
});

test('a finished row that stays listed retains its inferred end', async () => {
  await ingestAtMinute(0, [activeRow]);
  await ingestAtMinute(1, [finishedRow]);
  await ingestAtMinute(2, [finishedRow]);

  expect(await listStoredIncidents()).toMatchObject([describeInferredEnd(0)]);
});

test('a row that was never seen active has no end time', async () => {
  await ingestAtMinute(0, []);
  await ingestAtMinute(1, [finishedRow]);
  await ingestAtMinute(2, [finishedRow]);

  expect(await listStoredIncidents()).toMatchObject([
    { status: 'ended', endedAt: null, endTimePrecision: null },
  ]);
});

test('a published end replaces an inferred one', async () => {
  const endedAt = getTimeAtMinute(0.5);
  await ingestAtMinute(0, [activeRow]);
  await ingestAtMinute(1, []);
  await ingestAtMinute(2, [{ ...finishedRow, endedAt }]);

  expect(await listStoredIncidents()).toMatchObject([{ endedAt, endTimePrecision: 'exact' }]);
});

test('an end before the alarm becomes the alarm time', async () => {
  await ingestAtMinute(0, [{ ...finishedRow, endedAt: getTimeAtMinute(-1.5) }]);

  expect(await listStoredIncidents()).toMatchObject([{ endedAt: getTimeAtMinute(-1) }]);
});

describe('the grace period of Lower Austria', () => {
  const options = { stateCode: 'NO' };

  async function omitAtMinutes(...minutes) {
    for (const minute of minutes) await ingestAtMinute(minute, [], options);
  }

  test('an incident that is absent for under 10 minutes stays active', async () => {
    await ingestAtMinute(0, [activeRow], options);
    await omitAtMinutes(1, 4, 7, 10, 10.9);

    expect(await listStoredIncidents()).toMatchObject([{ status: 'active', endedAt: null }]);
  });

  test('after 10 minutes of absence it ends at the last poll that listed it', async () => {
    await ingestAtMinute(0, [activeRow], options);
    await omitAtMinutes(1, 4, 7, 10, 11);

    expect(await listStoredIncidents()).toMatchObject([describeInferredEnd(0)]);
  });

  test('being listed restarts the period', async () => {
    await ingestAtMinute(0, [activeRow], options);
    await omitAtMinutes(1, 4, 7);
    await ingestAtMinute(8, [activeRow], options);
    await omitAtMinutes(9, 12, 15);

    expect(await listStoredIncidents()).toMatchObject([{ status: 'active' }]);
  });

  test('the first partial list after an outage ends nothing', async () => {
    await ingestAtMinute(0, [activeRow], options);
    await ingestAtMinute(45, [], options);

    expect(await listStoredIncidents()).toMatchObject([{ status: 'active' }]);
  });

  test('an outage does not count as absence', async () => {
    await ingestAtMinute(0, [activeRow], options);
    await omitAtMinutes(1, 45);

    expect(await listStoredIncidents()).toMatchObject([{ status: 'active' }]);
  });

  test('a short absence does not advance fetchedAt', async () => {
    await ingestAtMinute(0, [activeRow], options);
    await ingestAtMinute(1, [], options);
    await ingestAtMinute(2, [activeRow], options);

    expect(await listStoredIncidents()).toMatchObject([{ fetchedAt: getTimeAtMinute(0) }]);
  });
});
