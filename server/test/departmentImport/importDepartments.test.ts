import { expect, test } from 'vitest';
import { departments } from '../../src/db/schema/departments.js';
import { runScript } from '../sources/support/runScript.js';
import { writeTemporaryFiles } from '../support/temporaryFiles.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database, databaseUrl } = await setUpTestDatabase();

function runImport(text) {
  const cwd = writeTemporaryFiles({ 'list.csv': text });
  return runScript('departments:import', ['list.csv'], { cwd, env: { DATABASE_URL: databaseUrl } });
}

test('the departments of a valid file are stored', async () => {
  const result = await runImport('state,name\nB,Gols\nT,FF Imst\n');

  expect(result).toMatchObject({ exitCode: 0, stdout: 'Imported departments: 2\n' });
  expect(await database.select().from(departments).orderBy(departments.id)).toMatchObject([
    { id: 'b-gols' },
    { id: 't-imst' },
  ]);
});

test('a file with an invalid line imports nothing', async () => {
  const result = await runImport('state,name\nB,Gols\nW,Wien\n');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Line 3: ') });
  expect(await database.select().from(departments)).toEqual([]);
});
