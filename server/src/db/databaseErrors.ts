import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { StartError } from '../config/startError.js';
import { getErrorCode, unwrapQueryError } from '../logging/describeError.js';

/** Classes: connection, authorization, catalog, rollback, resources, object state, intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|40|53|55|57)/;
const INVALID_AUTHORIZATION_CLASS = '28';
const INVALID_CATALOG_NAME = '3D000';

/** True when a query failed for a reason other than its own text or parameters. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  return (
    !(cause instanceof pg.DatabaseError) || UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '')
  );
}

function explainError(error: unknown, { host, port, user, database }: pg.Client): string {
  const code = getErrorCode(error);
  const message = error instanceof Error ? error.message : String(error);
  // The driver itself rejects a missing password, with a message that starts with "SASL".
  if (code?.startsWith(INVALID_AUTHORIZATION_CLASS) || message.startsWith('SASL')) {
    return `PostgreSQL refused the user "${user}" or its password. Set DATABASE_URL to postgres://USER:PASSWORD@${host}:${port}/DATABASE.`;
  }
  if (code === INVALID_CATALOG_NAME) {
    return `The PostgreSQL database "${database}" does not exist. Create it (createdb ${database}) or correct DATABASE_URL.`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL answered "${message}". Check the privileges of the user "${user}" in DATABASE_URL.`;
  }
  return `PostgreSQL is unreachable at ${host}:${port} (${code ?? message}). Start it or set DATABASE_URL to its address.`;
}

export function createDatabaseStartError(error: unknown, client: pg.Client): StartError {
  return new StartError(explainError(unwrapQueryError(error), client));
}
