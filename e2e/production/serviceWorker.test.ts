import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateServiceWorker } from '../../scripts/build/serviceWorker';
import { WEB_DIRECTORY } from '../../scripts/common/project';
import { isNetworkErrorReport } from '../support/browserTest';
import { expect, test } from '../support/productionTest';
import { waitForServiceWorker } from '../support/storage';

const RELEASE_MARKER = '<meta name="release" content="next">';

async function buildNextRelease(webDirectory: string) {
  cpSync(WEB_DIRECTORY, webDirectory, {
    recursive: true,
    filter: (filePath) => !/\.(br|gz)$|service-worker/.test(path.basename(filePath)),
  });
  const pagePath = path.join(webDirectory, 'index.html');
  writeFileSync(
    pagePath,
    readFileSync(pagePath, 'utf8').replace('</head>', `${RELEASE_MARKER}</head>`),
  );
  await generateServiceWorker(webDirectory);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  await expect(page.getByText(/^Last updated/)).toBeVisible();
});

test.describe('a new release', () => {
  test.beforeEach(async ({ server, consoleCheck }, testInfo) => {
    // The open page can send a request during the restart.
    consoleCheck.allowMessages(isNetworkErrorReport);
    const webDirectory = testInfo.outputPath('release');
    await buildNextRelease(webDirectory);
    await server.restart({ WEB_DIRECTORY: webDirectory });
  });

  test('replaces the cached one on the next visit', async ({ page }) => {
    await page.reload({ waitUntil: 'commit' });

    await expect(page.locator('meta[name="release"]')).toBeAttached();
  });

  test('replaces the running one on return to the page', async ({ page }) => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(page.locator('meta[name="release"]')).toBeAttached();
  });
});

test('caches only files of the build, no API response', async ({ page }) => {
  const stateResponse = page.waitForResponse('/states/NO/incidents');
  await page.reload();
  expect((await stateResponse).fromServiceWorker()).toBe(false);

  const cachedPaths = await page.evaluate(async () => {
    const cacheNames = await caches.keys();
    const requests = await Promise.all(
      cacheNames.map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => decodeURIComponent(new URL(url).pathname));
  });

  expect(cachedPaths).toContain('/index.html');
  expect(cachedPaths.filter((filePath) => !existsSync(WEB_DIRECTORY + filePath))).toEqual([]);
});

for (const apiPath of ['/health', '/departments?q=Baden', '/openapi.json']) {
  test(`leaves a navigation to ${apiPath} to the server`, async ({ page }) => {
    const response = await page.goto(apiPath);

    expect(await response?.headerValue('content-type')).toContain('application/json');
  });
}

test('the browser version is installable', async ({ page, context }) => {
  const session = await context.newCDPSession(page);

  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  // Playwright's contexts are incognito profiles.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
