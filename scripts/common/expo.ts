import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './project';

export const EXPO_EXECUTABLE = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo');

/** With these, Expo needs no account, contacts no service and downloads no debugger. */
export const EXPO_OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Expo marks tree shaking as experimental, so only the bundle that the tests execute uses it. */
const TREE_SHAKING_VARIABLES = {
  EXPO_UNSTABLE_TREE_SHAKING: '1',
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
};

export type Platform = 'android' | 'ios' | 'web';

/** The Hermes compiler has no build for Linux on Arm. */
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

interface ExportOptions {
  flags?: string[];
  variables?: Record<string, string>;
}

/** Replaces the content of `outputDirectory` with the production export for `platform`. */
export function exportApp(
  platform: Platform,
  outputDirectory: string,
  { flags = [], variables }: ExportOptions = {},
): void {
  execFileSync(
    EXPO_EXECUTABLE,
    [
      'export',
      '--platform',
      platform,
      '--output-dir',
      outputDirectory,
      ...BYTECODE_FLAGS,
      ...flags,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      // Progress goes to standard error, which leaves standard output to the caller's results.
      stdio: ['ignore', process.stderr, process.stderr],
      env: {
        ...EXPO_OFFLINE_VARIABLES,
        ...(platform === 'web' && TREE_SHAKING_VARIABLES),
        ...process.env,
        ...variables,
      },
    },
  );
}
