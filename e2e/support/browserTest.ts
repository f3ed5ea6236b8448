import { test as base, expect, type ConsoleMessage } from '@playwright/test';
import { findChromium } from './chromium';

export interface ConsoleCheck {
  allowMessages: (predicate: (message: ConsoleMessage) => boolean) => void;
}

/** Chromium's own report of a failed request, which no page can suppress. */
export function isNetworkErrorReport(message: ConsoleMessage): boolean {
  return message.text().startsWith('Failed to load resource:');
}

/** Runs in the installed Chromium and fails if a page logs anything or throws. */
export const browserTest = base.extend<{ consoleCheck: ConsoleCheck }>({
  launchOptions: ({ launchOptions }, provide) =>
    provide({ ...launchOptions, executablePath: findChromium() }),

  consoleCheck: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      const predicates: ((message: ConsoleMessage) => boolean)[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (predicates.some((isAllowed) => isAllowed(message))) return;
        problems.push(`${message.type()}: ${message.text()} (${message.location().url})`);
      });
      await provide({ allowMessages: (predicate) => predicates.push(predicate) });
      expect(problems, 'console output').toEqual([]);
    },
    { auto: true },
  ],
});
