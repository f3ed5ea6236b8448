import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { afterAll, beforeEach } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdministration.js';
import { loadConfig } from '../../src/config/config.js';
import { readEnvironment } from '../../src/config/environment.js';
import { openDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';

export const silentLogger = pino({ level: 'silent' });

const configuredDatabaseUrl = loadConfig({
  DATABASE_URL: readEnvironment().DATABASE_URL,
}).databaseUrl;

/** The URL of a database that does not exist yet, on the configured PostgreSQL server. */
export function createUniqueDatabaseUrl() {
  const name = `einsatzblick_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(configuredDatabaseUrl, name);
}

export async function createEmptyDatabase() {
  const databaseUrl = createUniqueDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return { databaseUrl, dropDatabase: () => dropDatabase(databaseUrl) };
}

/** Gives the calling test file a migrated database that is emptied before each test. */
export async function setUpTestDatabase() {
  const { databaseUrl, dropDatabase } = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, silentLogger);
  const { rows } = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  beforeEach(async () => {
    await database.$client.query(`truncate ${rows.map((row) => row.tablename).join(', ')}`);
  });
  afterAll(async () => {
    await database.$client.end();
    await dropDatabase();
  });
  return { database, databaseUrl };
}
