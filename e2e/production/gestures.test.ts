import type { Locator } from '@playwright/test';
import { expect, test } from '../support/productionTest';

async function getBounds(element: Locator) {
  return element.evaluate((node): DOMRect => node.getBoundingClientRect().toJSON());
}

async function dragElement(element: Locator, offsetX: number, offsetY: number) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = await getBounds(element);
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 10 });
  await mouse.up();
}

test.beforeEach(async ({ page, backend }) => {
  await backend.publishIncident({ state: 'NO', municipality: 'Horn' });
  await page.goto('/');
  await expect(page.getByTestId('incident-marker')).toBeInViewport();
  await expect(page.getByTestId('static-sheet')).toHaveCount(0);
});

test('dragging the handle expands the sheet', async ({ page }) => {
  const handle = page.getByTestId('sheet-handle');

  await dragElement(handle, 0, -350);

  await expect.poll(async () => (await getBounds(handle)).y).toBeLessThan(150);
});

test('a sheet dragged up by its list stays expanded when its height changes', async ({ page }) => {
  const handle = page.getByTestId('sheet-handle');
  const frame = page.getByTestId('map-frame');
  const { height } = await getBounds(frame);
  await dragElement(page.getByTestId('incident-row'), 0, -600);
  await expect(handle).toHaveAttribute('aria-expanded', 'true');

  await page.setViewportSize({ width: 390, height: 800 });

  await expect.poll(async () => (await getBounds(frame)).height).toBeLessThan(height);
  // Hovering waits until the handle has stopped moving.
  await handle.hover();
  expect((await getBounds(handle)).y).toBeLessThan(150);
});

test('the wheel zooms the map', async ({ page }) => {
  const district = page.getByTestId('district-311');
  const { width } = await getBounds(district);

  await page.getByTestId('incident-marker').hover();
  await page.mouse.wheel(0, -240);

  await expect.poll(async () => (await getBounds(district)).width).toBeGreaterThan(width * 1.5);
});

test('dragging pans the map without opening the marker under the pointer', async ({ page }) => {
  const marker = page.getByTestId('incident-marker');
  const { x } = await getBounds(marker);

  await dragElement(marker, 80, 0);

  await expect.poll(async () => (await getBounds(marker)).x).toBeGreaterThan(x + 30);
  await expect(page).toHaveURL('/state/NO');
});
