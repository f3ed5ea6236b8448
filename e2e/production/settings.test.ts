import type { Page } from '@playwright/test';
import { expect, test } from '../support/productionTest';
import { waitForStoredText } from '../support/storage';

const COLORS = {
  light: { background: 'rgb(255, 255, 255)', text: 'rgb(17, 24, 28)' },
  dark: { background: 'rgb(21, 23, 24)', text: 'rgb(236, 237, 238)' },
};

async function expectTheme(page: Page, theme: keyof typeof COLORS) {
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    COLORS[theme].text,
  );
  await expect(page.locator('html')).toHaveCSS('background-color', COLORS[theme].background);
}

test('acceptance check 12: theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto('/settings');
  await expectTheme(page, 'light');

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expectTheme(page, 'dark');
  await waitForStoredText(page, 'settings', 'dark');
  await page.reload();
  await expectTheme(page, 'dark');
});

test('the theme follows a change of the system setting', async ({ page }) => {
  await page.goto('/settings');
  await expectTheme(page, 'light');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expectTheme(page, 'dark');
});

test.describe('before the app has loaded', () => {
  for (const [systemTheme, storedTheme] of [
    ['light', 'dark'],
    ['dark', 'light'],
  ] as const) {
    test(`the page is ${storedTheme} as stored, on a ${systemTheme} system`, async ({
      page,
      browser,
      baseURL,
    }) => {
      await page.goto('/settings');
      await page.getByRole('radio', { name: storedTheme }).click();
      await waitForStoredText(page, 'settings', storedTheme);
      // A new context has no service worker, which would answer before the route does.
      const storageState = await page.context().storageState();
      const nextPage = await browser.newPage({ baseURL, storageState, colorScheme: systemTheme });
      await nextPage.route('**/_expo/**', (route) =>
        route.fulfill({ contentType: 'text/javascript' }),
      );

      await nextPage.goto('/');

      await expect(nextPage.locator('#splash')).toBeVisible();
      await expect(nextPage.locator('html')).toHaveCSS(
        'background-color',
        COLORS[storedTheme].background,
      );
      await nextPage.close();
    });
  }
});

test('the document language follows the language setting', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.locator('html')).toHaveAttribute('lang', /^en/);

  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.locator('html')).toHaveAttribute('lang', /^de/);
  await expect(page).toHaveTitle('Einstellungen – Einsatzblick');
});
