import { isNetworkErrorReport } from '../support/browserTest';
import { expect, test } from '../support/productionTest';

test.describe('without a share dialog', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
  // Chromium has one on macOS, which a test cannot operate.
  test.beforeEach(({ page }) =>
    page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share')),
  );

  test('acceptance check 11: share link', async ({ page, browser, backend }) => {
    const { id } = await backend.publishIncident({ state: 'OO', municipality: 'Bad Ischl' });
    await page.goto(`/incident/${id}`);

    await page.getByRole('button', { name: 'Share' }).first().click();
    await expect(page.getByText('Link copied')).toBeVisible();
    const link = await page.evaluate(() => navigator.clipboard.readText());
    const otherDevice = await browser.newPage();
    await otherDevice.goto(link);

    expect(link).toBe(`${backend.url}/incident/${id}`);
    await expect(otherDevice.getByTestId('field-Municipality')).toContainText('Bad Ischl');
    await otherDevice.close();
  });

  test('a browser that refuses to share copies the link', async ({ page }) => {
    await page.addInitScript(() => {
      navigator.share = () => Promise.reject(new DOMException('Refused', 'NotAllowedError'));
    });
    await page.goto('/state/ST');

    await page.getByRole('button', { name: 'Share' }).click();

    await expect(page.getByText('Link copied')).toBeVisible();
  });

  test('the map copies the link of its state', async ({ page, backend }) => {
    await page.goto('/state/ST');

    await page.getByRole('button', { name: 'Share' }).click();

    await expect(page.getByText('Link copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      `${backend.url}/state/ST`,
    );
  });
});

test('the back button retraces every visited tab', async ({ page }) => {
  await page.goto('/state/OO');
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page).toHaveURL('/state/OO');

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a state link works in lower case', async ({ page }) => {
  await page.goto('/state/oo');

  await expect(page.getByRole('tab', { name: 'Upper Austria', selected: true })).toBeVisible();
});

test('an incident link has a way back to the map', async ({ page, backend }) => {
  const { id } = await backend.publishIncident({ state: 'NO' });
  await page.goto(`/incident/${id}`);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL('/state/NO');
  await expect(page.getByTestId('incident-row')).toBeInViewport();
  await expect(page.getByTestId('incident-marker')).toBeInViewport();
});

test('an incident link carries a preview with an existing image', async ({ page, backend }) => {
  const { id } = await backend.publishIncident({ state: 'NO', municipality: 'Horn' });

  await page.goto(`/incident/${id}`);

  await expect(page.locator('[property="og:title"]')).toHaveAttribute('content', /Horn/);
  const imageUrl = await page.locator('[property="og:image"]').getAttribute('content');
  await expect(await page.request.get(new URL(`${imageUrl}`).pathname)).toBeOK();
});

for (const [path, message] of [
  ['/incident/unknown', 'Incident no longer available'],
  ['/department/unknown', 'Department not found'],
  ['/unknown/path', 'This link leads to no page of Einsatzblick.'],
] as const) {
  test(`${path} shows "${message}"`, async ({ page, consoleCheck }) => {
    consoleCheck.allowMessages(isNetworkErrorReport);

    await page.goto(path);

    await expect(page.getByText(message)).toBeVisible();
  });
}

test("the browser's back and forward buttons retrace the screens", async ({ page, backend }) => {
  const { id } = await backend.publishIncident({ state: 'NO' });
  await page.goto('/settings');
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByTestId('incident-row').click();
  await expect(page).toHaveURL(`/incident/${id}`);

  await page.goBack();
  await expect(page.getByTestId('incident-row')).toBeInViewport();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.goForward();
  await expect(page).toHaveURL('/state/NO');
  await expect(page.getByTestId('incident-row')).toBeInViewport();
});
