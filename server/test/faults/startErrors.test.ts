import { createServer } from 'node:net';
import pg from 'pg';
import { expect, test } from 'vitest';
import { createDatabaseStartError } from '../../src/db/databaseErrors.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { listenOnLoopback } from '../support/loopbackServer.js';
import { spawnServer } from '../support/serverProcess.js';
import { createUniqueDatabaseUrl, setUpTestDatabase } from '../support/testDatabase.js';

const { databaseUrl } = await setUpTestDatabase();

async function expectOneLineError(environment, messagePattern) {
  const { exitCode, output } = await spawnServer(environment).exit;
  expect(output.trimEnd().split('\n')).toEqual([expect.stringMatching(messagePattern)]);
  expect(exitCode).toBe(1);
}

test('an invalid variable is named', async () => {
  await expectOneLineError({ POLL_INTERVAL_MS: 'often' }, /POLL_INTERVAL_MS must be an integer/);
});

test('an unreachable PostgreSQL server is named with the fix', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.setMode('resetting');

  await expectOneLineError({ DATABASE_URL: proxy.databaseUrl }, /is unreachable .* DATABASE_URL/);
});

test('a missing database is named with the fix', async () => {
  await expectOneLineError({ DATABASE_URL: createUniqueDatabaseUrl() }, /does not exist.*createdb/);
});

test('refused credentials are named with the fix', async () => {
  const url = new URL(databaseUrl);
  url.searchParams.set('user', 'einsatzblick_missing_role');

  await expectOneLineError({ DATABASE_URL: url.href }, /refused the user .* DATABASE_URL/);
});

test('a missing password counts as refused credentials', () => {
  const driverError = new Error(
    'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string',
  );

  const { message } = createDatabaseStartError(driverError, new pg.Client(databaseUrl));

  expect(message).toMatch(/refused the user .* or its password/);
});

test('a port in use is named with the fix', async () => {
  const port = await listenOnLoopback(createServer());

  await expectOneLineError({ DATABASE_URL: databaseUrl, PORT: `${port}` }, /already in use.* PORT/);
});
