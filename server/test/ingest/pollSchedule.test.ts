import { expect, test } from 'vitest';
import { claimPoll, getDelayUntilNextPoll } from '../../src/ingest/pollSchedule.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();

const INTERVAL_MS = 3_600_000;

test('one of several concurrent claims succeeds', async () => {
  const claims = await Promise.all([1, 2, 3].map(() => claimPoll(database, 'B', INTERVAL_MS)));

  expect(claims.toSorted()).toEqual([false, false, true]);
});

test('each source has its own schedule', async () => {
  await claimPoll(database, 'B', INTERVAL_MS);

  expect(await claimPoll(database, 'OO', INTERVAL_MS)).toBe(true);
});

test('the next poll is due after one interval, even if the claimant dies', async () => {
  await claimPoll(database, 'B', INTERVAL_MS);

  const intervalCount = (await getDelayUntilNextPoll(database, 'B')) / INTERVAL_MS;

  expect(intervalCount).toBeGreaterThan(0.88);
  expect(intervalCount).toBeLessThan(1.11);
});

test('a shortened interval takes effect at once', async () => {
  await claimPoll(database, 'B', INTERVAL_MS);

  expect(await claimPoll(database, 'B', 60_000)).toBe(true);
});
