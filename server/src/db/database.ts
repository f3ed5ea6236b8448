import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/einsatzblick';

const CONNECTION_TIMEOUT_MS = 3000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  pool.on('error', (error) => logger.warn({ cause: error.message }, 'Database connection lost'));
  return drizzle({ client: pool, casing: 'snake_case' });
}
