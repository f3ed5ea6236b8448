import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportApp, type Platform } from './expo';

/** Phone bundles require a public origin. These ones never run. */
const EXAMPLE_PUBLIC_URL = 'https://einsatzblick.example';

/** Passes the directory of a production export with source maps to `inspectExport`. */
export function withTemporaryExport<Result>(
  platform: Platform,
  inspectExport: (outputDirectory: string) => Result,
): Result {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'einsatzblick-export-'));
  try {
    exportApp(platform, outputDirectory, {
      flags: ['--source-maps'],
      variables: { PUBLIC_URL: EXAMPLE_PUBLIC_URL },
    });
    return inspectExport(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
