import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

/** Serializes one item a line, so that a diff shows which items changed. */
export function formatArray(items: unknown[]): string {
  return `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
}

export async function writeOutputFile(relativePath: string, text: string): Promise<void> {
  const filePath = path.join(REPOSITORY_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, `${text}\n`);
  console.log(`Wrote ${relativePath}`);
}
