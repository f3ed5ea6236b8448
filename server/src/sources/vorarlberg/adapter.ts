import type { SourceAdapter } from '../adapter.js';
import { createNamedDepartment } from '../common/departments.js';
import { parseFeed } from './parseFeed.js';

export const vorarlbergAdapter: SourceAdapter = {
  // No public feed is known. The parser reads this project's own format (docs/sources.md).
  defaultUrl: null,
  absenceGracePeriodMs: 0,
  parseFeed,
  parseDirectoryEntry: ({ name }) => createNamedDepartment('V', name),
};
