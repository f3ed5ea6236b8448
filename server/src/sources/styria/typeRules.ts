import type { TypeRule } from '../common/typeRules.js';

/** The number in a code is a catalog index, not a severity. A suffix letter has no effect. */
export const TYPE_RULES: TypeRule[] = [
  { code: /^B/, type: 'fire' },
  // Search for a person, animal rescue, entrapment, rescue of a person.
  { code: /^T(06|08|10|11)/, type: 'rescue' },
  { code: /^T17/, type: 'hazmat' },
  { code: /^T/, type: 'technical' },
  { category: /^Brandeinsatz$/i, type: 'fire' },
  { category: /^Technischer Einsatz$/i, type: 'technical' },
];
