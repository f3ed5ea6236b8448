import { DrizzleQueryError } from 'drizzle-orm';

export interface ErrorDescription {
  type: string;
  /** SQLSTATE or system error code. */
  code?: string;
  message?: string;
  stackFrames?: string[];
}

/** Drizzle's wrapper repeats the query parameters in its message, stack and properties. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

/**
 * Reduces an error to fields that are safe to log. Where an error has a code, the code replaces
 * the message, because PostgreSQL quotes values and system errors quote IP addresses.
 */
export function describeError(thrownValue: unknown): ErrorDescription {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) return { type: typeof error };
  const code = getErrorCode(error);
  return {
    type: error.constructor.name,
    ...(code ? { code } : { message: error.message }),
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
  };
}
