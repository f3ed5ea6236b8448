import { expect, test } from '../support/productionTest';

test('the list moves between the sheet and the side panel as the window is resized', async ({
  page,
  backend,
}) => {
  await backend.publishIncident({ state: 'NO' });
  await page.goto('/');
  await expect(page.getByTestId('sheet-handle')).toBeInViewport();

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByTestId('side-panel').getByTestId('incident-row')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByTestId('sheet-handle')).toBeInViewport();
});
