import { StartError } from '../config/startError.js';

export class ImportError extends StartError {
  constructor(lineNumber: number, cause: string) {
    super(`Line ${lineNumber}: ${cause}. Nothing was imported.`);
  }
}
