import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { PROJECT_DIRECTORY } from '../../src/config/environment.js';
import { ISOLATED_ENVIRONMENT } from './testConfig.js';

/** Blank values override a developer's own `.env`, which can hold real credentials. */
const BLANK_ENVIRONMENT = parseEnv(
  readFileSync(path.join(PROJECT_DIRECTORY, '.env.example'), 'utf8'),
);

/** Runs an entry point in its own process until the current test finishes. */
export function spawnServer(environment, entryArguments = ['src/main.ts']) {
  const child = spawn(process.execPath, ['--no-warnings', '--import', 'tsx', ...entryArguments], {
    cwd: path.join(PROJECT_DIRECTORY, 'server'),
    env: { ...process.env, ...BLANK_ENVIRONMENT, ...ISOLATED_ENVIRONMENT, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function sendSignal(signal) {
    child.kill(signal);
    return exit;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  async function waitForApi() {
    const portPattern = /"port":(\d+)/;
    while (!portPattern.test(output)) {
      await Promise.race([once(child.stdout, 'data'), exit]);
      if (child.exitCode !== null || child.signalCode)
        throw new Error(`The server exited: ${output}`);
    }
    return supertest(`http://127.0.0.1:${portPattern.exec(output)[1]}`);
  }

  return { exit, sendSignal, waitForApi };
}
