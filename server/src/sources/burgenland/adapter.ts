import type { SourceAdapter } from '../adapter.js';
import { createNamedDepartment } from '../common/departments.js';
import { parseFeed } from './parseFeed.js';

export const burgenlandAdapter: SourceAdapter = {
  defaultUrl:
    'https://www.lsz-b.at/fuer-einsatzorganisationen/feuerwehr-einsatzkarte/?tx_lszoperations_operations[action]=bgldData&tx_lszoperations_operations[controller]=Operations',
  absenceGracePeriodMs: 0,
  parseFeed,
  parseDirectoryEntry: ({ name }) => createNamedDepartment('B', name),
};
