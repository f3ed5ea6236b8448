import type { SourceAdapter } from '../adapter.js';
import { parseDirectoryEntry } from './departments.js';
import { parseFeed } from './parseFeed.js';

export const tyrolAdapter: SourceAdapter = {
  // The URL contains a token that the operator has to obtain.
  defaultUrl: null,
  absenceGracePeriodMs: 0,
  parseFeed,
  parseDirectoryEntry,
};
