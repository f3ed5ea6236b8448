import { defineConfig } from '@playwright/test';

export default defineConfig({
  // The timeouts only bound a failure, so they allow for a slow and busy machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // A zone far from Europe/Vienna exposes any dependency on the device's time zone.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'build', testDir: 'e2e', testMatch: 'build.setup.ts', timeout: 900_000 },
    { name: 'production', testDir: 'e2e/production', dependencies: ['build'], fullyParallel: true },
    { name: 'development', testDir: 'e2e/development' },
  ],
});
