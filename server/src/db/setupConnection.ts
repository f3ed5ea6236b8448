import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from './database.js';
import { createDatabaseStartError } from './databaseErrors.js';

/** Runs set-up queries on one connection without a query timeout. Fails with a `StartError`. */
export async function runSetupQueries(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also rejects the running query, which reports it.
  client.on('error', () => undefined);
  try {
    await client.connect();
    await runQueries(client);
  } catch (error) {
    throw createDatabaseStartError(error, client);
  } finally {
    await client.end();
  }
}
