import { z } from 'zod';

/** The single description of a route: it validates requests and generates `openapi.json`. */
export interface RouteDefinition {
  operationId: string;
  summary: string;
  method: 'get' | 'put' | 'delete';
  /** OpenAPI path template, such as `/incidents/{id}`. */
  path: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Body of the 200 response. A route without one answers 204. */
  response?: z.ZodType;
  /** `Cache-Control` of the 200 response. The default is `no-cache`. */
  cacheControl?: string;
  /** Description of each `application/problem+json` response, by HTTP status. */
  errors: Record<number, string>;
}

export function convertToExpressPath(openApiPath: string): string {
  return openApiPath.replace(/\{(\w+)\}/g, ':$1');
}

/** An incident or department id in a request. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'must be an id as this API returns it');

/** For a response that is the same for everyone. */
export const SHARED_CACHE_CONTROL = 'public, max-age=1, s-maxage=5';

export const DATABASE_UNAVAILABLE = { 503: 'The database is unavailable.' };
export const RATE_LIMITED = { 429: 'The rate limit is exceeded; see `Retry-After`.' };
