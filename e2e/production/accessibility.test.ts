import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { isNetworkErrorReport } from '../support/browserTest';
import { expect, test } from '../support/productionTest';
import { IMPRINT_VARIABLES, publishSampleIncidents, SCREENS } from '../support/screens';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

test.use({ serverVariables: IMPRINT_VARIABLES });

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe-core finds nothing serious in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const viewport of VIEWPORTS) {
      test(`on any screen at ${viewport.width} px`, async ({ page, backend }) => {
        test.slow();
        await page.setViewportSize(viewport);
        const incident = await publishSampleIncidents(backend);

        for (const { name, openScreen } of SCREENS) {
          await openScreen(page, incident);
          expect.soft(await listSeriousViolations(page), name).toEqual([]);
        }
      });
    }

    test('on the map while the source is down', async ({ page, backend }) => {
      await publishSampleIncidents(backend);
      await backend.sendCommand('fail');
      await backend.waitForState('NO', ({ sourceOk }) => !sourceOk);

      await page.goto('/');
      await expect(page.getByTestId('incident-marker')).toBeVisible();

      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test('in the emergency call dialog', async ({ page }) => {
      await page.goto('/');
      await page.getByRole('button', { name: 'Emergency 122' }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      // Text has less contrast while it fades in.
      await expect.poll(() => page.evaluate(() => document.getAnimations().length)).toBe(0);

      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test('on the screen for an unknown path', async ({ page, consoleCheck }) => {
      consoleCheck.allowMessages(isNetworkErrorReport);
      await page.goto('/unknown');
      await expect(page.getByRole('button', { name: 'Go to the map' })).toBeVisible();

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  });
}
