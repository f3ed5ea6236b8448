import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createEmptyDatabase } from '../support/testDatabase.js';

test('two concurrent migrations of an empty database both succeed', async () => {
  const { databaseUrl, dropDatabase } = await createEmptyDatabase();
  onTestFinished(dropDatabase);

  const results = await Promise.allSettled([
    migrateDatabase(databaseUrl),
    migrateDatabase(databaseUrl),
  ]);

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled']);
});
