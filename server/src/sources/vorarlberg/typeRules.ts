import type { TypeRule } from '../common/typeRules.js';

/** The state's alarm keywords since February 2021. Numbers above 4 are not severities. */
export const TYPE_RULES: TypeRule[] = [
  { code: /^F([1-5]|14|21)$/, type: 'fire' },
  // Unclear situation, request for special equipment.
  { code: /^F1[01]$/, type: 'other' },
  { code: /^F30$/, type: 'other', isDrill: true },
  { code: /^T([1259]|21)$/, type: 'technical' },
  { code: /^T[34]$/, type: 'rescue' },
  { code: /^T[67]$/, type: 'hazmat' },
];
