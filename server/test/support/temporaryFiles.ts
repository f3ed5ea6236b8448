import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes `contentByPath` into a new directory that exists until the current test finishes. */
export function writeTemporaryFiles(contentByPath) {
  const directory = mkdtempSync(path.join(tmpdir(), 'einsatzblick-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return directory;
}
