/** A condition that the operator must correct. The one-line message names the cause and the fix. */
export class StartError extends Error {
  override readonly name = 'StartError';
}

/** Prints a `StartError` without a stack trace and exits with status 1. Rethrows other errors. */
export function exitOnStartError(error: unknown): never {
  if (!(error instanceof StartError)) throw error;
  console.error(error.message);
  process.exit(1);
}
