import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The absolute paths below `directory` that end in one of `extensions`. */
export function listFiles(directory: string, extensions: string[]): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => extensions.includes(path.extname(relativePath)))
    .map((relativePath) => path.join(directory, relativePath));
}
