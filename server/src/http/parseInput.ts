import type { z } from 'zod';
import { ProblemError } from './problem.js';

/** Throws a problem with `errorStatus` that names the first invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  errorStatus: number,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ProblemError(errorStatus, `${issue?.path.join('.') || 'JSON body'}: ${issue?.message}`);
}
