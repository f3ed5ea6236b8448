import { expect, test } from '../support/productionTest';
import { waitForStoredText } from '../support/storage';

test('acceptance check 6: department favorite', async ({ page, backend }) => {
  await backend.publishIncident({ state: 'NO', department: ['Baden', 'Horn'] });
  await page.goto('/search');

  await page.getByRole('searchbox').fill('Ba');
  await page.getByRole('button', { name: 'Add Baden to favorites' }).click();

  await expect(page.getByTestId('favorites')).toContainText('Baden');
  await waitForStoredText(page, 'favorites', 'Baden');
  await page.reload();
  await expect(page.getByTestId('favorites')).toContainText('Baden');
});

test('an incident leads to its department, which lists it', async ({ page, backend }) => {
  const { id, departmentIds } = await backend.publishIncident({ state: 'B', department: ['Gols'] });
  await page.goto(`/incident/${id}`);

  await page.getByRole('button', { name: 'Gols' }).click();

  await expect(page).toHaveURL(`/department/${departmentIds[0]}`);
  await expect(page.getByTestId('incident-row').filter({ visible: true })).toHaveCount(1);
});

test('refers to the phone app for notifications', async ({ page, backend }) => {
  const { departmentIds } = await backend.publishIncident({ state: 'B', department: ['Gols'] });

  await page.goto(`/department/${departmentIds[0]}`);

  await expect(page.getByRole('switch', { name: 'Notify me' })).toBeDisabled();
  await expect(page.getByText('Notifications are available in the phone app.')).toBeVisible();
});
