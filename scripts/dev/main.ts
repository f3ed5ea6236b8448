// Imports only those server modules that need no package: `npm run dev:app` runs without them.
import { cpSync, existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import serverPackage from '../../server/package.json' with { type: 'json' };
import { DEFAULT_PORT, readEnvironment } from '../../server/src/config/environment';
import { exitOnStartError, StartError } from '../../server/src/config/startError';
import { EXPO_EXECUTABLE, EXPO_OFFLINE_VARIABLES } from '../common/expo';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from '../common/project';
import { waitForHttpServer } from '../common/waitForHttpServer';
import { formatAddresses } from './addresses';
import { readFreePort } from './ports';
import { ProcessGroup } from './ProcessGroup';

const DEFAULT_EXPO_PORT = 8081;
/** Relative to dev/, outside of which Expo serves no static file. */
const PUBLIC_COPY_DIRECTORY = '.expo/public';

const { values: flags } = parseArgs({
  options: {
    /** Replaces the server with the API stand-in. */
    'stand-in': { type: 'boolean' },
    // Flags of server/dev/main.ts.
    live: { type: 'boolean' },
    deterministic: { type: 'boolean' },
    // Flags of `expo start`.
    android: { type: 'boolean' },
    ios: { type: 'boolean' },
    clear: { type: 'boolean' },
  },
});

const apiEntry = flags['stand-in']
  ? { directory: PROJECT_DIRECTORY, file: 'dev/apiStandIn/main.ts' }
  : { directory: SERVER_DIRECTORY, file: 'dev/main.ts' };

function forwardFlags(...names: (keyof typeof flags)[]): string[] {
  return names.filter((name) => flags[name]).map((name) => `--${name}`);
}

function assertServerPackagesInstalled(): void {
  const names = Object.keys({ ...serverPackage.dependencies, ...serverPackage.devDependencies });
  if (!names.every((name) => existsSync(path.join(SERVER_DIRECTORY, 'node_modules', name)))) {
    throw new StartError('The server\'s packages are missing. Run "npm ci --prefix server".');
  }
}

function copyPublicDirectory(): void {
  const destination = path.join(PROJECT_DIRECTORY, 'dev', PUBLIC_COPY_DIRECTORY);
  cpSync(path.join(PROJECT_DIRECTORY, 'public'), destination, { recursive: true });
}

async function main(processes: ProcessGroup): Promise<void> {
  if (!flags['stand-in']) assertServerPackagesInstalled();
  const environment = readEnvironment();
  const apiPort = await readFreePort(environment, 'PORT', DEFAULT_PORT);
  const expoPort = await readFreePort(environment, 'RCT_METRO_PORT', DEFAULT_EXPO_PORT);
  if (apiPort === expoPort) {
    throw new StartError(`The API and Expo cannot share port ${apiPort}. Set PORT to another one.`);
  }

  // Expo starts second, so that a start error of the API is the only output.
  const apiArguments = ['--import', 'tsx', apiEntry.file, ...forwardFlags('live', 'deterministic')];
  processes.startProcess('The API', apiArguments, {
    cwd: apiEntry.directory,
    env: { ...environment, PORT: String(apiPort) },
  });
  await waitForHttpServer(
    apiPort,
    processes.signal,
    environment.LISTEN_ADDRESS?.trim() || undefined,
  );

  copyPublicDirectory();
  const expoFlags = ['--port', String(expoPort), ...forwardFlags('android', 'ios', 'clear')];
  processes.startProcess('Expo', [EXPO_EXECUTABLE, 'start', 'dev', ...expoFlags], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...EXPO_OFFLINE_VARIABLES,
      // Expo would otherwise rewrite dev/tsconfig.json.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
      EXPO_PUBLIC_FOLDER: PUBLIC_COPY_DIRECTORY,
      EXPO_PUBLIC_API_PORT: String(apiPort),
      EXPO_PUBLIC_HAS_LIVE_DATA: String(flags.live === true),
    },
  });
  await waitForHttpServer(expoPort, processes.signal);

  const dataOrigin = flags.live ? 'the configured sources' : 'sample data (npm run simulate)';
  console.log(`\nEinsatzblick is running on ${dataOrigin}. Ctrl-C ends it.\n`);
  console.log(`${formatAddresses(apiPort, expoPort)}\n`);
}

const processes = new ProcessGroup();
await main(processes).catch((error: unknown) => {
  if (!processes.signal.aborted) exitOnStartError(error);
});
