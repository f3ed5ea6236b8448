import { STATUS_CODES } from 'node:http';
import type { Response } from 'express';
import { z } from 'zod';

export const problemSchema = z
  .object({ title: z.string(), status: z.int(), detail: z.string() })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details.' });

export type Problem = z.infer<typeof problemSchema>;

/** Thrown by a handler to answer with a problem. `message` becomes its `detail`. */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';

  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export function sendProblem(response: Response, { status, message }: ProblemError): void {
  const problem: Problem = { title: STATUS_CODES[status] ?? 'Error', status, detail: message };
  // The static file handler sets these headers before it can fail.
  for (const header of ['Content-Encoding', 'ETag', 'Last-Modified']) response.removeHeader(header);
  response
    .status(status)
    .set('Cache-Control', 'no-store')
    .type('application/problem+json')
    .json(problem);
}
