import type { Backend } from './Backend';
import { browserTest } from './browserTest';
import { withDevSession, type DevSession } from './devCommand';

const BUNDLE_TIMEOUT_MS = 900_000;

/** Runs the app's and the server's dev entries. The tests of one worker share the database. */
export const test = browserTest.extend<{ backend: Backend }, { devSession: DevSession }>({
  devSession: [
    ({ browser }, provide) =>
      withDevSession(['dev', '--deterministic'], async (session) => {
        // Metro builds the bundle on the first request.
        const page = await browser.newPage();
        await page.goto(session.expoUrl, { timeout: BUNDLE_TIMEOUT_MS });
        await page.close();
        await provide(session);
      }),
    { scope: 'worker', timeout: BUNDLE_TIMEOUT_MS },
  ],
  backend: ({ devSession }, provide) => provide(devSession.backend),
  baseURL: ({ devSession }, provide) => provide(devSession.expoUrl),
  consoleCheck: ({ consoleCheck }, provide) => {
    // The development builds of React and react-native-web announce themselves.
    consoleCheck.allowMessages((message) => ['info', 'log'].includes(message.type()));
    return provide(consoleCheck);
  },
});

export { expect } from '@playwright/test';
