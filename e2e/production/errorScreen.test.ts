import { expect, test } from '../support/productionTest';

const FAILING_TEXT = 'Render failure';

/** Runs in the page. Every displayed text passes through `replace`, which inserts soft hyphens. */
function injectRenderFailure(failingText: string): void {
  const replace = new Proxy(String.prototype.replace, {
    apply: (target, text, args) => {
      if (text === failingText) throw new Error(`Injected failure for the text "${text}"`);
      return Reflect.apply(target, text, args);
    },
  });
  Object.assign(String.prototype, { replace });
}

test.beforeEach(async ({ page, backend, consoleCheck }) => {
  consoleCheck.allowMessages((message) => message.text().includes(FAILING_TEXT));
  const incident = await backend.publishIncident({ state: 'NO' });
  await page.addInitScript(injectRenderFailure, FAILING_TEXT);
  await page.route('**/incidents/failing', (route) =>
    route.fulfill({ json: { ...incident, id: 'failing', typeText: FAILING_TEXT } }),
  );
  await page.goto('/incident/failing');
});

test('going to the map replaces the URL of the failing screen', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();

  await page.getByRole('button', { name: 'Go to the map' }).click();

  await expect(page).toHaveURL('/state/NO');
});

test('both buttons have the same width', async ({ page }) => {
  const getButtonWidth = (name: string): Promise<number> =>
    page.getByRole('button', { name }).evaluate((button) => button.clientWidth);

  expect(await getButtonWidth('Go to the map')).toBe(await getButtonWidth('Try again'));
});
