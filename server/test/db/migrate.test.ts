import { readFileSync } from 'node:fs';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, onTestFinished, test } from 'vitest';
import journal from '../../drizzle/meta/_journal.json' with { type: 'json' };
import { openDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { subscriptions } from '../../src/db/schema/subscriptions.js';
import { listActiveIncidents } from '../../src/incidents/queries.js';
import { writeTemporaryFiles } from '../support/temporaryFiles.js';
import { createEmptyDatabase, silentLogger } from '../support/testDatabase.js';

const readText = (relativePath) => readFileSync(new URL(relativePath, import.meta.url), 'utf8');

/** A database with the first migration and its sample rows, after the remaining migrations. */
async function migrateFromFirstSchema() {
  const { databaseUrl, dropDatabase } = await createEmptyDatabase();
  const database = openDatabase(databaseUrl, silentLogger);
  onTestFinished(() => database.$client.end().then(dropDatabase));
  const [firstEntry] = journal.entries;
  const migrationsFolder = writeTemporaryFiles({
    'meta/_journal.json': JSON.stringify({ ...journal, entries: [firstEntry] }),
    [`${firstEntry.tag}.sql`]: readText(`../../drizzle/${firstEntry.tag}.sql`),
  });
  await migrate(database, { migrationsFolder });
  await database.$client.query(readText('firstSchemaRows.sql'));
  await migrateDatabase(databaseUrl);
  return database;
}

test('two concurrent migrations of an empty database both succeed', async () => {
  const { databaseUrl, dropDatabase } = await createEmptyDatabase();
  onTestFinished(dropDatabase);

  const results = await Promise.allSettled([
    migrateDatabase(databaseUrl),
    migrateDatabase(databaseUrl),
  ]);

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled']);
});

test('migrations retain an incident with its department', async () => {
  const database = await migrateFromFirstSchema();

  expect(await listActiveIncidents(database, 'B')).toMatchObject([
    {
      id: 'incident-1',
      typeText: 'Kaminbrand',
      alarmAt: '2026-05-12T11:59:00.000Z',
      departments: [{ id: 'b-gols', name: 'Gols' }],
    },
  ]);
});

test('migrations retain a subscription', async () => {
  const database = await migrateFromFirstSchema();

  expect(await database.select().from(subscriptions)).toMatchObject([
    { pushToken: 'fcm:device', departmentIds: ['b-gols'] },
  ]);
});
