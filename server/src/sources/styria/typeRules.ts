import { FIRE_WATCH, type TypeRule } from '../shared/typeRules.js';

/** The number in a code is a catalog index, not a severity. A suffix letter has no effect. */
export const TYPE_RULES: TypeRule[] = [
  { code: /^B/, text: FIRE_WATCH, type: 'other' },
  { code: /^B/, type: 'fire' },
  // Search for a person, animal rescue, road accident with entrapment, rescue of a person.
  { code: /^T(06|08|10|11)/, type: 'rescue' },
  { code: /^T17/, type: 'hazmat' },
  { code: /^T/, type: 'technical' },
];

/** By `Art` in upper case, for a row without a known code. */
export const TYPES_BY_CLASS = new Map<string | undefined, TypeRule['type']>([
  ['BRANDEINSATZ', 'fire'],
  ['TECHNISCHER EINSATZ', 'technical'],
]);
