import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { pino } from 'pino';
import { afterAll, beforeEach } from 'vitest';
import { loadConfig } from '../../src/config/config.js';
import { readEnvironment } from '../../src/config/environment.js';
import { openDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';

export const silentLogger = pino({ level: 'silent' });

function buildDatabaseUrl(databaseName) {
  const url = new URL(loadConfig({ DATABASE_URL: readEnvironment().DATABASE_URL }).databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(query) {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(query).finally(() => client.end());
}

export async function createEmptyDatabase() {
  const name = `einsatzblick_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`create database ${name}`);
  return {
    databaseUrl: buildDatabaseUrl(name),
    dropDatabase: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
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
