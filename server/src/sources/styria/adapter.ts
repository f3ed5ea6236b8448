import type { SourceAdapter } from '../adapter.js';
import { parseDirectoryEntry } from './departments.js';
import { parseFeed } from './parseFeed.js';
import { assignSourceIds } from './sourceIds.js';

export const styriaAdapter: SourceAdapter = {
  defaultUrl: 'https://einsatzkarte.lfvstmk.at/data/public_current.json',
  absenceGracePeriodMs: 0,
  parseFeed,
  assignSourceIds,
  parseDirectoryEntry,
};
