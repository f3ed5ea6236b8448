import type { TypeRule } from '../common/typeRules.js';

/** The digit is a severity and implies no scenario: T2 and T3 do not prove a rescue. */
export const TYPE_RULES: TypeRule[] = [
  { code: /^BMA(?!\p{L})/u, type: 'fire', label: 'Brandmeldeanlage' },
  { code: /^B(?!\p{L})/u, type: 'fire', label: 'Brandeinsatz' },
  { code: /^T(?!\p{L})/u, type: 'technical', label: 'Technischer Einsatz' },
  { code: /^G(?!\p{L})/u, type: 'hazmat', label: 'Gefährliche Stoffe' },
  // No drill code is known; these are the keywords themselves.
  { code: /^(ÜBUNG|PROBE)$/, type: 'other' },
];
