import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/databaseErrors.js';
import { MAX_BODY_KILOBYTES } from './addRoute.js';
import { ProblemError, sendProblem } from './problem.js';

/** An error of Express or its middleware. Its own message can quote the request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().default(''),
});

const BODY_PARSER_DETAILS: Record<string, string> = {
  'entity.parse.failed': 'The body is not a valid JSON object.',
  'entity.too.large': `The body exceeds ${MAX_BODY_KILOBYTES} KB.`,
  'charset.unsupported': 'The charset of the body must be UTF-8.',
  'encoding.unsupported': 'The Content-Encoding of the body is not supported.',
};

function convertToProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isDatabaseUnavailable(error)) return new ProblemError(503, 'The database is unavailable.');
  if (error instanceof URIError) {
    return new ProblemError(400, 'The path has an invalid percent-encoding.');
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new ProblemError(500, 'An unexpected error occurred.');
  return new ProblemError(
    clientError.status,
    BODY_PARSER_DETAILS[clientError.type] ?? 'A header does not match the body or the resource.',
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const problem = convertToProblem(error);
    // The background tasks log a database outage, at a rate that does not grow with traffic.
    if (problem.status === 500) logger.error({ error }, 'Request failed');
    sendProblem(response, problem);
  };
}
