import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import type { z } from 'zod';
import { StartError } from './startError.js';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

export const DEFAULT_PORT = 3000;

export type Environment = Record<string, string | undefined>;

/** The variables of the optional `.env` file, overridden by those of the process. */
export function readEnvironment(): Environment {
  const filePath = path.join(PROJECT_DIRECTORY, '.env');
  const content = existsSync(filePath) ? new TextDecoder().decode(readFileSync(filePath)) : '';
  return { ...parseEnv(content), ...process.env };
}

/** Treats a blank variable as unset. The error never quotes a value, which may be a credential. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const trimmedEntries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(trimmedEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new StartError(`Invalid configuration: ${problems.join('; ')}.`);
}
