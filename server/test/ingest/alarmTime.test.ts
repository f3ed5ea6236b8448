import { describe, expect, test, vi } from 'vitest';
import { setUpFrozenClock } from '../support/clock.js';
import { createAlarmTime, createIngestHelpers, createReportedIncident } from '../support/feeds.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestNow, listStoredIncidents } = createIngestHelpers(database);
setUpFrozenClock();

/** Without `alarmTime`, the poll lists no incident. */
async function ingestAlarmTime(fetchedAt, alarmTime) {
  vi.setSystemTime(fetchedAt);
  await ingestNow(alarmTime ? [createReportedIncident({ alarmTime })] : []);
}

async function expectAlarmTime(alarmAt, alarmTimePrecision) {
  expect(await listStoredIncidents()).toMatchObject([
    { alarmAt: new Date(alarmAt), alarmTimePrecision },
  ]);
}

test('a corrected alarm time replaces the stored one', async () => {
  await ingestAlarmTime('2026-05-12T12:00Z', createAlarmTime('2026-05-12T11:58Z'));
  await ingestAlarmTime('2026-05-12T12:01Z', createAlarmTime('2026-05-12T11:50Z'));

  await expectAlarmTime('2026-05-12T11:50Z', 'exact');
});

test('a missing alarm time remains the first sighting', async () => {
  await ingestAlarmTime('2026-05-12T12:00Z', { kind: 'missing' });
  await ingestAlarmTime('2026-05-12T12:01Z', { kind: 'missing' });

  await expectAlarmTime('2026-05-12T12:00Z', 'first_seen');
});

describe('02:30 in the repeated October hour', () => {
  const alarmTime = {
    kind: 'ambiguous',
    earlierInstant: new Date('2026-10-25T00:30Z'),
    laterInstant: new Date('2026-10-25T01:30Z'),
  };

  test('is the later instant when first seen after it', async () => {
    await ingestAlarmTime('2026-10-25T01:31Z', alarmTime);

    await expectAlarmTime('2026-10-25T01:30Z', 'exact');
  });

  test('remains the earlier instant when first seen before the later one', async () => {
    await ingestAlarmTime('2026-10-25T00:31Z', alarmTime);
    await ingestAlarmTime('2026-10-25T01:45Z', alarmTime);

    await expectAlarmTime('2026-10-25T00:30Z', 'exact');
  });
});

describe('a date without a time of day', () => {
  const alarmTime = { kind: 'date', date: '2026-05-12' };
  const dayStart = '2026-05-11T22:00Z';

  test('remains a date when the first poll lists it', async () => {
    await ingestAlarmTime('2026-05-12T12:00Z', alarmTime);
    await ingestAlarmTime('2026-05-12T12:01Z', alarmTime);

    await expectAlarmTime(dayStart, 'date');
  });

  test('is the first sighting when the previous poll is 5 minutes old', async () => {
    await ingestAlarmTime('2026-05-12T12:00Z');
    await ingestAlarmTime('2026-05-12T12:05Z', alarmTime);

    await expectAlarmTime('2026-05-12T12:05Z', 'first_seen');
  });

  test('remains a date when the previous poll is older', async () => {
    await ingestAlarmTime('2026-05-12T12:00Z');
    await ingestAlarmTime('2026-05-12T12:06Z', alarmTime);

    await expectAlarmTime(dayStart, 'date');
  });

  test('is the first sighting when local midnight lies between the polls', async () => {
    await ingestAlarmTime('2026-05-12T21:59:30Z');
    await ingestAlarmTime('2026-05-12T22:00:30Z', alarmTime);

    await expectAlarmTime('2026-05-12T22:00:30Z', 'first_seen');
  });

  test('remains a date when it first appears on a later day', async () => {
    await ingestAlarmTime('2026-05-13T12:00Z');
    await ingestAlarmTime('2026-05-13T12:01Z', alarmTime);

    await expectAlarmTime(dayStart, 'date');
  });
});
