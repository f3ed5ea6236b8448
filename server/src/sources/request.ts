import { SourceError } from './sourceError.js';

const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_MEGABYTES = 10;
const USER_AGENT = 'Einsatzblick/1.0 (independent overview of public fire brigade incident feeds)';

export interface CacheValidators {
  etag: string | null;
  lastModified: string | null;
}

export interface SourceRequestOptions {
  signal?: AbortSignal;
  /** The validators of an earlier response; they make the request conditional. */
  validators?: CacheValidators | null;
  /** Covers the whole request, including the body. */
  timeoutMs?: number;
}

export type SourceResponse =
  { kind: 'body'; body: string; validators: CacheValidators } | { kind: 'notModified' };

function buildConditionalHeaders(validators?: CacheValidators | null): Record<string, string> {
  return {
    ...(validators?.etag && { 'If-None-Match': validators.etag }),
    ...(validators?.lastModified && { 'If-Modified-Since': validators.lastModified }),
  };
}

/** Decodes `chunks` as UTF-8. Throws `SourceError` as soon as they exceed the size limit. */
export async function readBody(chunks: AsyncIterable<Uint8Array>): Promise<string> {
  const receivedChunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_RESPONSE_MEGABYTES * 1024 * 1024) {
      throw new SourceError(`Content exceeds ${MAX_RESPONSE_MEGABYTES} MB`);
    }
    receivedChunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(receivedChunks));
}

async function sendRequest(
  url: string,
  conditionalHeaders: Record<string, string>,
  signal: AbortSignal,
): Promise<SourceResponse> {
  const isConditional = Object.keys(conditionalHeaders).length > 0;
  const response = await fetch(url, {
    signal,
    headers: {
      Accept: 'application/json',
      'User-Agent': USER_AGENT,
      ...conditionalHeaders,
      // Without this header fetch adds "no-cache", to which many servers never answer 304.
      ...(isConditional && { 'Cache-Control': 'max-age=0' }),
    },
  });
  if (response.status === 304 && isConditional) return { kind: 'notModified' };
  if (response.status !== 200 || !response.body) {
    await response.body?.cancel();
    throw new SourceError(`Response has HTTP status ${response.status}`);
  }
  return {
    kind: 'body',
    body: await readBody(response.body),
    validators: {
      etag: response.headers.get('ETag'),
      lastModified: response.headers.get('Last-Modified'),
    },
  };
}

/** Uses only the error code: the messages of fetch can contain the URL, which can hold a token. */
function describeNetworkError(error: unknown): string {
  const cause = error instanceof Error ? error.cause : null;
  const code = cause instanceof Error && 'code' in cause ? String(cause.code) : 'network error';
  return `Request failed: ${code}`;
}

/** Sends a GET request to a source. Every failure is a `SourceError`. */
export async function requestSource(
  url: string,
  { signal, validators, timeoutMs = DEFAULT_TIMEOUT_MS }: SourceRequestOptions = {},
): Promise<SourceResponse> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const requestSignal = signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal;
  try {
    return await sendRequest(url, buildConditionalHeaders(validators), requestSignal);
  } catch (error) {
    if (error instanceof SourceError) throw error;
    if (timeoutSignal.aborted) throw new SourceError(`Request timed out after ${timeoutMs} ms`);
    if (signal?.aborted) throw new SourceError('Request was aborted');
    throw new SourceError(describeNetworkError(error));
  }
}

/** Sends an unconditional request and returns the response body. */
export async function requestSourceBody(
  url: string,
  options: Omit<SourceRequestOptions, 'validators'> = {},
): Promise<string> {
  const response = await requestSource(url, options);
  if (response.kind === 'notModified') throw new SourceError('Response has HTTP status 304');
  return response.body;
}
