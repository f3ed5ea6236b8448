import type { Page } from '@playwright/test';
import type { Backend } from '../support/Backend';
import { expect, test } from '../support/developmentTest';

/** The server knows a department only after its first incident. */
async function followBurgenlandDepartment(page: Page, backend: Backend, name: string) {
  const { departmentIds } = await backend.publishIncident({
    state: 'B',
    scenario: 'technical',
    department: [name],
  });
  await page.goto(`/department/${departmentIds[0]}`);
  const subscription = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('switch', { name: 'Notify me' }).click();
  expect((await subscription).status()).toBe(204);
}

test('acceptance check 7: notification', async ({ page, backend }) => {
  await followBurgenlandDepartment(page, backend, 'Gols');

  const fire = await backend.publishIncident({
    state: 'B',
    scenario: 'fire',
    department: ['Gols'],
  });

  const notifications = page.getByTestId('fake-notification');
  await expect(notifications).toContainText([`${fire.typeText} – Gols`]);
  await expect(notifications).toHaveCount(1);
  await notifications.click();
  await expect(page).toHaveURL(`/incident/${fire.id}`);
  await expect(page.getByTestId('field-Type')).toContainText('Fire');
});

test('acceptance check 8: drill suppressed', async ({ page, backend }) => {
  const department = ['Oberwart'];
  await followBurgenlandDepartment(page, backend, 'Oberwart');

  await backend.publishIncident({ state: 'B', scenario: 'drill', department });
  // Messages are sent in order, so one for the drill would precede the one for this incident.
  const fire = await backend.publishIncident({ state: 'B', scenario: 'fire', department });

  const notifications = page.getByTestId('fake-notification');
  await expect(notifications).toContainText([`${fire.typeText} – Oberwart`]);
  await expect(notifications).toHaveCount(1);
  await page.goto('/state/B');
  await expect(page.getByTestId('incident-row').filter({ hasText: 'Drill or test' })).toHaveCount(
    1,
  );
});

test('acceptance check 9: unsupported state', async ({ page, backend }) => {
  const { departmentIds } = await backend.publishIncident({ state: 'T', department: ['Schwaz'] });

  await page.goto(`/department/${departmentIds[0]}`);

  await expect(page.getByRole('switch', { name: 'Notify me' })).toBeDisabled();
  await expect(
    page.getByText(
      'Notifications are available only for Lower Austria, Upper Austria and Burgenland.',
    ),
  ).toBeVisible();
});

test('labels simulated data', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Beispieldaten')).toBeInViewport();
});
