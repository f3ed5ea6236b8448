import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/productionTest';

const MAX_TAB_COUNT = 60;

async function tabToElement(page: Page, element: Locator) {
  await expect(element).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press('Tab');
    if (await element.evaluate((node) => node === document.activeElement)) break;
  }
  await expect(element).toBeFocused();
}

test('an incident opens from the list by keyboard', async ({ page, backend }) => {
  const { id } = await backend.publishIncident({ state: 'NO' });
  await page.goto('/');
  await expect(page.getByTestId('outline-map')).toBeVisible();
  await expect(page.getByTestId('static-sheet')).toHaveCount(0);

  await tabToElement(page, page.getByTestId('incident-row'));
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(`/incident/${id}`);
});

test('a state is selected by keyboard', async ({ page }) => {
  await page.goto('/');

  await tabToElement(page, page.getByRole('tab', { name: 'Burgenland' }));
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL('/state/B');
});

test('a department is found and starred by keyboard', async ({ page, backend }) => {
  await backend.publishIncident({ state: 'B', department: ['Gols'] });
  await page.goto('/');

  await tabToElement(page, page.getByRole('tab', { name: 'Departments' }));
  await page.keyboard.press('Enter');
  await tabToElement(page, page.getByRole('searchbox'));
  await page.keyboard.type('Gols');
  await tabToElement(page, page.getByRole('button', { name: 'Add Gols to favorites' }));
  await page.keyboard.press('Space');

  await expect(page.getByTestId('favorites')).toContainText('Gols');
});

test('the space bar selects a theme', async ({ page }) => {
  await page.goto('/settings');
  const darkOption = page.getByRole('radio', { name: 'Dark' });

  await tabToElement(page, darkOption);
  await page.keyboard.press('Space');

  await expect(darkOption).toBeChecked();
});

test('the focused control has a ring', async ({ page }) => {
  await page.goto('/');
  const button = page.getByRole('button', { name: 'My location' });

  await tabToElement(page, button);

  await expect(button).toHaveCSS('outline', 'rgb(17, 24, 28) solid 2px');
});

test('the focus skips the controls of an inactive tab', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('outline-map')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
  }
});
