import { describe, expect, test } from 'vitest';
import { departments } from '../../src/db/schema/departments.js';
import { runMaintenance } from '../../src/ingest/maintenance.js';
import { countPendingNotifications } from '../../src/push/outboxStore.js';
import { upsertSubscription } from '../../src/subscriptions/queries.js';
import {
  getTimeAtMinute,
  MINUTES_PER_DAY,
  setClockToMinute,
  setUpFrozenClock,
} from '../support/clock.js';
import { createIngestHelpers, createReportedIncident, GOLS } from '../support/feeds.js';
import { createTestConfig, UNUSED_SOURCE_URL } from '../support/testConfig.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestAtMinute, listStoredIncidents } = createIngestHelpers(database);
setUpFrozenClock();

function runMaintenanceAtMinute(minute, sourceUrl = UNUSED_SOURCE_URL) {
  setClockToMinute(minute);
  return runMaintenance(database, createTestConfig({ SOURCE_B_URL: sourceUrl }).sourceUrls);
}

describe('retention', () => {
  const endedRow = createReportedIncident({ status: 'ended' });
  const expiryMinute = 30 * MINUTES_PER_DAY;

  test('retains an ended incident for 30 days after its alarm', async () => {
    await ingestAtMinute(0, [endedRow]);
    await runMaintenanceAtMinute(expiryMinute - 2);

    expect(await listStoredIncidents()).toHaveLength(1);
  });

  test('deletes an older ended incident', async () => {
    await ingestAtMinute(0, [endedRow]);
    await runMaintenanceAtMinute(expiryMinute);

    expect(await listStoredIncidents()).toEqual([]);
  });

  test('retains the departments of a deleted incident', async () => {
    await ingestAtMinute(0, [endedRow]);
    await runMaintenanceAtMinute(expiryMinute);

    expect(await database.select().from(departments)).toMatchObject([GOLS]);
  });

  test('retains an active incident of any age', async () => {
    await ingestAtMinute(0, [createReportedIncident()]);
    await runMaintenanceAtMinute(2 * expiryMinute);

    expect(await listStoredIncidents()).toMatchObject([{ status: 'active' }]);
  });

  test('does not store an expired row that the source still lists', async () => {
    await ingestAtMinute(expiryMinute, [endedRow]);

    expect(await listStoredIncidents()).toEqual([]);
  });
});

describe('a source that is switched off', () => {
  test('has its incidents ended at the last poll', async () => {
    await ingestAtMinute(0, [createReportedIncident()]);
    await runMaintenanceAtMinute(4, 'off');

    expect(await listStoredIncidents()).toMatchObject([
      { status: 'ended', endedAt: getTimeAtMinute(0), endTimePrecision: 'last_seen' },
    ]);
  });

  test('retains active incidents while another server still polls it', async () => {
    await ingestAtMinute(0, [createReportedIncident()]);
    await runMaintenanceAtMinute(1, 'off');

    expect(await listStoredIncidents()).toMatchObject([{ status: 'active' }]);
  });
});

test('a notification that no worker claims leaves the outbox depth after an hour', async () => {
  await upsertSubscription(database, 'apns:device', [GOLS.id]);
  await ingestAtMinute(0, [createReportedIncident()]);

  await runMaintenanceAtMinute(59);
  expect(await countPendingNotifications(database)).toBe(1);
  await runMaintenanceAtMinute(61);
  expect(await countPendingNotifications(database)).toBe(0);
});
