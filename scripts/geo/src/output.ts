import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Feature } from 'geojson';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

/** Serializes one item a line, so that a diff shows which items changed. */
export function formatArray(items: unknown[]): string {
  return `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
}

export function formatFeatureCollection(features: Feature[]): string {
  return `{"type":"FeatureCollection","features":${formatArray(features)}}`;
}

export async function readOutputFile<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(
    await readFile(path.join(REPOSITORY_DIRECTORY, relativePath), 'utf8'),
  ) as Content;
}

export async function writeOutputFile(relativePath: string, text: string): Promise<void> {
  const filePath = path.join(REPOSITORY_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, `${text}\n`);
  console.log(`Wrote ${relativePath}`);
}
