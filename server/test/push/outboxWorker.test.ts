import { beforeEach, expect, test } from 'vitest';
import { subscriptions } from '../../src/db/schema/subscriptions.js';
import { claimNotifications, countPendingNotifications } from '../../src/push/outboxStore.js';
import { MAX_CONCURRENT_SENDS, OutboxWorker } from '../../src/push/outboxWorker.js';
import { upsertSubscription } from '../../src/subscriptions/queries.js';
import {
  getTimeAtMinute,
  setClockToMinute,
  setUpFrozenClock,
  START_TIME,
} from '../support/clock.js';
import { createIngestHelpers, createReportedIncident, GOLS } from '../support/feeds.js';
import { createMockSender, deliverDueNotifications } from '../support/pushDelivery.js';
import { createRecordingLogger } from '../support/recordingLogger.js';
import { setUpTestDatabase, silentLogger } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestNow } = createIngestHelpers(database);
setUpFrozenClock();

/** Lists `incidentCount` incidents, each of which enqueues one notification. */
function ingestIncidents(incidentCount) {
  return ingestNow(
    Array.from({ length: incidentCount }, (_, index) =>
      createReportedIncident({ sourceId: `${index}` }),
    ),
  );
}

beforeEach(async () => {
  await upsertSubscription(database, 'fcm:secret-device', [GOLS.id]);
  await ingestIncidents(1);
});

/** Runs a worker at each of `minutes` and returns the cumulative number of sends after each. */
async function countSendsAtMinutes(sender, minutes) {
  const sendCounts = [];
  for (const minute of minutes) {
    setClockToMinute(minute);
    await deliverDueNotifications(database, sender);
    sendCounts.push(sender.send.mock.calls.length);
  }
  return sendCounts;
}

test('a retryable failure is retried twice and then dropped', async () => {
  const sender = createMockSender({ outcome: 'retryable', reason: 'HTTP 503' });

  expect(await countSendsAtMinutes(sender, [0, 1, 2, 3, 30])).toEqual([1, 2, 3, 3, 3]);
});

test('the first retry waits at least 10 seconds', async () => {
  const sender = createMockSender({ outcome: 'retryable', reason: 'HTTP 503' });

  expect(await countSendsAtMinutes(sender, [0, 9 / 60, 13 / 60])).toEqual([1, 1, 2]);
});

test('a retry waits for the delay that the provider demands', async () => {
  const sender = createMockSender({
    outcome: 'retryable',
    reason: 'HTTP 500',
    minDelayMs: 900_000,
  });

  expect(await countSendsAtMinutes(sender, [0, 14, 20])).toEqual([1, 1, 2]);
});

test('a sender that rejects is retried', async () => {
  const sender = createMockSender();
  sender.send.mockRejectedValueOnce(new Error('Connection reset'));

  expect(await countSendsAtMinutes(sender, [0, 1, 2])).toEqual([1, 2, 2]);
});

test('a permanent failure is not retried', async () => {
  const sender = createMockSender({ outcome: 'permanent', reason: 'HTTP 403' });

  expect(await countSendsAtMinutes(sender, [0, 1])).toEqual([1, 1]);
});

test.each([
  ['an invalid token', 0, { outcome: 'invalid_token', invalidSince: START_TIME }],
  [
    'a token renewed since it was invalid',
    1,
    { outcome: 'invalid_token', invalidSince: getTimeAtMinute(-1) },
  ],
  ['a configuration error', 1, { outcome: 'permanent', reason: 'HTTP 403 SENDER_ID_MISMATCH' }],
])('%s leaves %i subscriptions', async (_name, expectedCount, result) => {
  await deliverDueNotifications(database, createMockSender(result));

  expect(await database.$count(subscriptions)).toBe(expectedCount);
});

test('the log of a failed send does not contain the token', async () => {
  const { logger, logEntries } = createRecordingLogger();
  const sender = createMockSender();
  sender.send.mockRejectedValue(new Error('POST /3/device/secret-device failed'));

  await deliverDueNotifications(database, sender, logger);

  expect(logEntries).toMatchObject([{ msg: 'Notification will be retried' }]);
  expect(JSON.stringify(logEntries)).not.toContain('secret-device');
});

test('a worker does not claim the notifications of another provider', async () => {
  expect(await claimNotifications(database, 'apns', 10)).toEqual([]);
});

test('a claim without a result is sent when its lease expires', async () => {
  await claimNotifications(database, 'fcm', 10);

  expect(await countSendsAtMinutes(createMockSender(), [0.4, 0.6, 2])).toEqual([0, 1, 1]);
});

test('a provider that never answers receives a bounded number of requests', async () => {
  await ingestIncidents(MAX_CONCURRENT_SENDS + 10);
  const sender = createMockSender(new Promise(() => {}));
  const worker = new OutboxWorker(database, 'fcm', sender, silentLogger);

  await worker.startDueSends();
  await worker.startDueSends();

  expect(sender.send).toHaveBeenCalledTimes(MAX_CONCURRENT_SENDS);
});

test('concurrent workers send each notification once', async () => {
  const incidentCount = MAX_CONCURRENT_SENDS + 10;
  await ingestIncidents(incidentCount);
  const sender = createMockSender();

  await Promise.all([1, 2, 3].map(() => deliverDueNotifications(database, sender)));

  expect(sender.send).toHaveBeenCalledTimes(incidentCount);
  expect(await countPendingNotifications(database)).toBe(0);
});
