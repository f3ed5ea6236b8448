import { expect, test } from '../support/productionTest';

const BADEN = '306';
const HORN = '311';
const LIGHT_RED = '#F28B82';
const DARK_RED = '#A50E0E';

test('acceptance check 1: empty install', async ({ page, backend }) => {
  await backend.publishIncident({ state: 'NO', districtId: BADEN });

  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'Lower Austria', selected: true })).toBeVisible();
  await expect(page.getByTestId(`district-${BADEN}`)).toHaveAttribute('fill', LIGHT_RED);
  await expect(page.getByTestId(`district-${HORN}`)).not.toHaveAttribute('fill', LIGHT_RED);
  await expect(page.getByText('Not an official alerting service')).toBeInViewport();
  await page.getByRole('tab', { name: 'Departments' }).click();
  await expect(page.getByText('Search for a fire department to follow it.')).toBeVisible();
});

test('acceptance check 2: district color', async ({ page, backend }) => {
  const gmunden = '407';
  await Promise.all(
    [1, 2, 3].map(() => backend.publishIncident({ state: 'OO', districtId: gmunden })),
  );
  await page.goto('/');

  await page.getByRole('tab', { name: 'Upper Austria' }).click();

  await expect(page.getByTestId(`district-${gmunden}`)).toHaveAttribute('fill', DARK_RED);
});

test('acceptance check 5: location denied', async ({ page, context, backend }) => {
  await backend.publishIncident({ state: 'NO', districtId: BADEN });
  await context.grantPermissions([]);
  await page.goto('/');
  const marker = page.getByTestId('incident-marker');
  await marker.click({ trial: true });
  const initialBounds = await marker.boundingBox();

  await page.getByRole('button', { name: 'My location' }).click();

  await expect(page.getByText('Einsatzblick is not allowed to use your location.')).toBeVisible();
  expect(await marker.boundingBox()).toEqual(initialBounds);
});

test('shows the position once location is allowed', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.66, longitude: 15.66 });
  await page.goto('/');

  await page.getByRole('button', { name: 'My location' }).click();

  await expect(page.getByLabel('Your location')).toBeInViewport();
});

for (const testId of ['incident-row', 'incident-marker']) {
  test(`an ${testId} opens Incident Detail`, async ({ page, backend }) => {
    const { id } = await backend.publishIncident({ state: 'NO', municipality: 'Horn' });
    await page.goto('/');

    await page.getByTestId(testId).click();

    await expect(page).toHaveURL(`/incident/${id}`);
  });
}

test('the refresh button loads new incidents', async ({ page, backend }) => {
  await page.goto('/');
  await expect(page.getByText('No incidents reported right now.')).toBeVisible();
  await backend.publishIncident({ state: 'NO' });

  await page.getByRole('button', { name: 'Refresh' }).click();

  await expect(page.getByTestId('incident-row')).toHaveCount(1);
});

test('a failing source is reported and its incidents stay listed', async ({ page, backend }) => {
  await backend.publishIncident({ state: 'OO' });
  await backend.sendCommand('fail', { state: 'OO' });
  await backend.waitForState('OO', ({ sourceOk }) => !sourceOk);

  await page.goto('/state/OO');

  await expect(page.getByText(/Source currently unreachable, last data \d\d:\d\d/)).toBeVisible();
  await expect(page.getByTestId('incident-row')).toHaveCount(1);
});

test.describe('without a source', () => {
  test.use({ serverVariables: { SOURCE_V_URL: 'off' } });

  test('the state is reported as not connected', async ({ page }) => {
    await page.goto('/state/V');

    await expect(page.getByText('No data source is connected for Vorarlberg.')).toBeVisible();
  });
});
