import { isNetworkErrorReport } from '../support/browserTest';
import { test as productionTest, expect } from '../support/productionTest';
import { waitForServiceWorker, waitForStoredText } from '../support/storage';

const test = productionTest.extend<{ disconnectNetwork: () => Promise<void> }>({
  disconnectNetwork: ({ page, context, server, consoleCheck }, provide) =>
    provide(async () => {
      await waitForServiceWorker(page);
      consoleCheck.allowMessages(isNetworkErrorReport);
      await context.setOffline(true);
      await server.stop();
      // Otherwise the HTTP cache could supply files that the service worker lacks.
      const session = await context.newCDPSession(page);
      await session.send('Network.clearBrowserCache');
    }),
});

test('acceptance check 4: offline', async ({ page, backend, disconnectNetwork }) => {
  const { id } = await backend.publishIncident({ state: 'NO', municipality: 'Horn' });
  await page.goto('/');
  await waitForStoredText(page, 'snapshot:NO', id);
  const lastUpdated = await page.getByText(/^Last updated/).innerText();

  await disconnectNetwork();
  await page.reload();

  await expect(page.getByTestId('incident-row')).toContainText('Horn');
  await expect(page.getByTestId('incident-marker')).toBeVisible();
  await expect(page.getByText('Offline – showing saved data')).toBeVisible();
  await expect(page.getByText(lastUpdated)).toBeVisible();
});

test('a link to a saved incident opens offline', async ({ page, backend, disconnectNetwork }) => {
  const { id } = await backend.publishIncident({ state: 'NO', municipality: 'Horn' });
  await page.goto('/');
  await waitForStoredText(page, 'snapshot:NO', id);

  await disconnectNetwork();
  await page.goto(`/incident/${id}`);

  await expect(page.getByTestId('field-Municipality')).toContainText('Horn');
});

test('a state without saved data asks for a connection', async ({ page, disconnectNetwork }) => {
  await page.goto('/settings');

  await disconnectNetwork();
  await page.goto('/state/ST');

  await expect(page.getByText('No data loaded yet. Connect to the internet.')).toBeVisible();
});

test('reconnecting refreshes the map', async ({ page, context, backend, consoleCheck }) => {
  consoleCheck.allowMessages(isNetworkErrorReport);
  await page.goto('/');
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await context.setOffline(true);
  await backend.publishIncident({ state: 'NO' });

  await context.setOffline(false);

  await expect(page.getByTestId('incident-row')).toHaveCount(1);
});
