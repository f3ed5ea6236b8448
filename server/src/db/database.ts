import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 4000;
export const REQUEST_QUERY_TIMEOUT_MS = 4000;
const BACKGROUND_QUERY_TIMEOUT_MS = 30_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The connection pool or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(
  databaseUrl: string,
  logger: Logger,
  queryTimeoutMs = BACKGROUND_QUERY_TIMEOUT_MS,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // Releases the row locks of a server that lost its network during a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool repeats the event of an idle
  // client but does not listen to a checked-out one.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'Database connection lost'));
  });
  pool.on('error', () => undefined);
  return drizzle({ client: pool, casing: 'snake_case' });
}

/**
 * Use this instead of `database.transaction`, which leaks its connection when `BEGIN` fails and
 * returns a timed-out connection to the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle({ client, casing: 'snake_case' }).transaction(runQueries);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}
