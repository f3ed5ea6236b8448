import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, test } from '@playwright/test';
import type { Environment } from '../../server/src/config/environment';
import { findFreePort, runNpmScript, withDevSession } from '../support/devCommand';
import { createUniqueDatabaseUrl, LOOPBACK_ADDRESS } from '../support/environment';

async function runFailingStart(variables: Environment) {
  const command = runNpmScript(['dev', '--deterministic'], {
    DATABASE_URL: createUniqueDatabaseUrl(),
    PORT: await findFreePort(),
    RCT_METRO_PORT: await findFreePort(),
    ...variables,
  });
  expect(await command.exitCode).toBe(1);
  return command.output.trim().split('\n');
}

test('reports an unreachable PostgreSQL in one line', async () => {
  const databaseUrl = `postgres://postgres@${LOOPBACK_ADDRESS}:${await findFreePort()}/missing`;

  const lines = await runFailingStart({ DATABASE_URL: databaseUrl });

  expect(lines).toEqual([expect.stringMatching(/PostgreSQL is unreachable.*DATABASE_URL/)]);
});

for (const variable of ['PORT', 'RCT_METRO_PORT']) {
  test(`reports in one line that ${variable} is in use`, async () => {
    const port = await findFreePort();
    const listener = createServer().listen(Number(port), LOOPBACK_ADDRESS);
    await once(listener, 'listening');

    const lines = await runFailingStart({ [variable]: port }).finally(() => listener.close());

    expect(lines).toEqual([
      `Port ${port} is already in use. Stop the process that listens on it or set ${variable} to a free port.`,
    ]);
  });
}

test('reports a malformed port in one line', async () => {
  expect(await runFailingStart({ PORT: 'http' })).toEqual([
    'Invalid configuration: PORT must be an integer from 1 to 65535.',
  ]);
});

test('an interrupt ends the API and Expo', () =>
  withDevSession(['dev', '--deterministic'], async ({ command, backend, expoUrl }) => {
    await command.stop('SIGINT');

    await expect(fetch(backend.url)).rejects.toThrow();
    await expect(fetch(expoUrl)).rejects.toThrow();
  }));

test('npm run simulate reaches the stand-in of npm run dev:app', () =>
  withDevSession(['dev:app'], async ({ backend, apiPort }) => {
    const args = ['simulate', 'drill', '--state', 'B', '--department', 'Gols'];
    const simulation = runNpmScript(args, { PORT: apiPort });
    expect(await simulation.exitCode).toBe(0);

    const { incidentId } = JSON.parse(simulation.output);
    expect(await backend.fetchJson(`/incidents/${incidentId}`)).toMatchObject({
      municipality: 'Gols',
      isDrill: true,
    });
  }));
