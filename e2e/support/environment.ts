import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { PROJECT_DIRECTORY } from '../../scripts/common/project';
import { replaceDatabaseName } from '../../server/dev/databaseAdministration';
import { loadConfig } from '../../server/src/config/config';
import { readEnvironment, type Environment } from '../../server/src/config/environment';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Empty values override a developer's own settings, such as push credentials. */
const EMPTY_VARIABLES = parseEnv(
  readFileSync(path.join(PROJECT_DIRECTORY, '.env.example'), 'utf8'),
);

/** An environment in which only `variables` configure the project. */
export function createEnvironment(variables: Environment): NodeJS.ProcessEnv {
  return { ...process.env, ...EMPTY_VARIABLES, LISTEN_ADDRESS: LOOPBACK_ADDRESS, ...variables };
}

/** The URL of a database that does not exist yet, on the configured PostgreSQL server. */
export function createUniqueDatabaseUrl(): string {
  const { databaseUrl } = loadConfig({ DATABASE_URL: readEnvironment().DATABASE_URL });
  return replaceDatabaseName(databaseUrl, `einsatzblick_e2e_${randomUUID().replaceAll('-', '')}`);
}
