import { expect, test } from '../support/productionTest';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

test('acceptance check 10: history search', async ({ page, backend }) => {
  // Yesterday's noon in UTC is hours away from midnight in Vienna, whenever the test runs.
  const alarmMs = (Math.floor(Date.now() / DAY_MS) - 0.5) * DAY_MS;
  const minutesAgo = (Date.now() - alarmMs) / MINUTE_MS;
  const [technical] = await Promise.all([
    backend.publishIncident({ state: 'NO', scenario: 'technical', minutesAgo }),
    backend.publishIncident({ state: 'NO', scenario: 'fire', minutesAgo }),
  ]);
  await page.clock.setSystemTime(alarmMs + DAY_MS);
  await page.goto('/archive');
  await page.getByRole('button', { name: 'Previous day' }).click();
  const rows = page.getByTestId('incident-row');
  await expect(rows).toHaveCount(2);

  await page.getByRole('searchbox').fill('technical');

  await expect(rows).toHaveCount(1);
  await expect(rows).toContainText(`${technical.typeText}`);
});
