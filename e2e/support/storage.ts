import { expect, type Page } from '@playwright/test';

/** The app writes to storage some milliseconds after it has rendered a change. */
export async function waitForStoredText(page: Page, key: string, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate((name) => localStorage.getItem(name) ?? '', `einsatzblick:${key}`))
    .toContain(text);
}

/** Waits until the service worker has cached the shell and controls `page`. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
