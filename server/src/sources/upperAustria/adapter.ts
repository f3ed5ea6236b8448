import type { SourceAdapter } from '../adapter.js';
import { parseDirectoryEntry } from './departments.js';
import { parseFeed } from './parseFeed.js';

export const upperAustriaAdapter: SourceAdapter = {
  defaultUrl: 'https://cf-einsaetze.ooelfv.at/webext2/rss/json_laufend.txt',
  absenceGracePeriodMs: 0,
  parseFeed,
  parseDirectoryEntry,
};
