/**
 * A failed request or an unusable response. The message is logged and published by `/health`,
 * so it never contains the source URL or response text.
 */
export class SourceError extends Error {
  override readonly name = 'SourceError';
}
