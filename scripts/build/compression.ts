import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { listFiles } from '../common/listFiles';

/** The server compresses index.html itself, after adding the link preview. */
const COMPRESSIBLE_EXTENSIONS = ['.js', '.css', '.svg', '.ttf', '.webmanifest'];

export function writeCompressedSiblings(webDirectory: string): void {
  for (const filePath of listFiles(webDirectory, COMPRESSIBLE_EXTENSIONS)) {
    const content = readFileSync(filePath);
    writeFileSync(`${filePath}.br`, brotliCompressSync(content));
    writeFileSync(`${filePath}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
  }
}
