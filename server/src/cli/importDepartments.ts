import { loadConfig } from '../config/config.js';
import { exitOnStartError, StartError } from '../config/startError.js';
import { openDatabase, runTransaction } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';
import { parseDepartmentList } from '../departmentImport/parseDepartmentList.js';
import { upsertDepartments } from '../departments/upsertDepartments.js';
import { createLogger } from '../logging/logger.js';
import { readInputFile } from './inputFile.js';

async function importDepartments([path, ...extraArguments]: string[]): Promise<void> {
  if (path === undefined || extraArguments.length > 0) {
    throw new StartError('Usage: departments:import FILE');
  }
  const { departments, repeatedRowCount } = parseDepartmentList(await readInputFile(path));

  const { databaseUrl, logLevel } = loadConfig();
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, createLogger(logLevel));
  try {
    await runTransaction(database, (transaction) => upsertDepartments(transaction, departments));
  } finally {
    await database.$client.end();
  }

  console.log(`Imported departments: ${departments.length}`);
  if (repeatedRowCount > 0) {
    console.log(`Ignored rows that repeat an earlier department: ${repeatedRowCount}`);
  }
}

await importDepartments(process.argv.slice(2)).catch(exitOnStartError);
