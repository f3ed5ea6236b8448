import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';
import type { Environment } from '../../server/src/config/environment';
import { Backend } from './Backend';
import { BackgroundProcess } from './BackgroundProcess';
import { createUniqueDatabaseUrl, LOOPBACK_ADDRESS } from './environment';

// Below the ephemeral range, where an outgoing connection could take the port before its listener.
const MIN_PORT = 20_000;
const MAX_PORT = 32_000;

export async function findFreePort(): Promise<string> {
  return String(await getPort({ port: portNumbers(randomInt(MIN_PORT, MAX_PORT), MAX_PORT) }));
}

export function runNpmScript(args: string[], variables: Environment): BackgroundProcess {
  return new BackgroundProcess('npm', ['run', '--silent', '--', ...args], variables);
}

export interface DevSession {
  command: BackgroundProcess;
  backend: Backend;
  apiPort: string;
  expoUrl: string;
}

/** Runs one of the `dev` scripts on free ports. */
export async function withDevSession(
  args: string[],
  callback: (session: DevSession) => Promise<void>,
): Promise<void> {
  const apiPort = await findFreePort();
  const expoPort = await findFreePort();
  const command = runNpmScript(args, {
    DATABASE_URL: createUniqueDatabaseUrl(),
    PORT: apiPort,
    RCT_METRO_PORT: expoPort,
    POLL_INTERVAL_MS: '500',
    // Turns off Metro's file watcher.
    CI: 'true',
  });
  try {
    await command.waitForOutput(/API +http:/);
    const apiUrl = `http://${LOOPBACK_ADDRESS}:${apiPort}`;
    const backend = new Backend(apiUrl, `${apiUrl}/dev/simulator`);
    await callback({
      command,
      backend,
      apiPort,
      expoUrl: `http://${LOOPBACK_ADDRESS}:${expoPort}`,
    });
  } finally {
    await command.stop();
  }
}
