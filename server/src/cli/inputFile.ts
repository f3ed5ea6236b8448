import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { StartError } from '../config/startError.js';
import { getErrorCode } from '../logging/describeError.js';
import { readBody } from '../sources/request.js';
import { SourceError } from '../sources/sourceError.js';

/** Reads a UTF-8 file. A relative `path` resolves against the directory in which npm was run. */
export async function readInputFile(path: string): Promise<string> {
  try {
    return await readBody(createReadStream(resolve(process.env.INIT_CWD ?? '.', path)));
  } catch (error) {
    const cause = error instanceof SourceError ? error.message : getErrorCode(error);
    throw new StartError(`Cannot read ${path}: ${cause}`);
  }
}
