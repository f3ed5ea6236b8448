import { existsSync } from 'node:fs';
import path from 'node:path';
import { readEnvironment } from '../../server/src/config/environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = readEnvironment();
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH || [...candidates, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}
