import type { TypeRule } from '../common/typeRules.js';

const RESCUE = /rettung|personensuche|person in notlage|eingekl/i;

/** The leading letters of a code are the kind of event; the digit is its severity. */
export const TYPE_RULES: TypeRule[] = [
  { code: /^B(?!\p{L})/u, text: /brandsicherheitswache/i, type: 'other' },
  { code: /^B(?!\p{L})/u, type: 'fire' },
  { code: /^T(?!\p{L})/u, text: RESCUE, type: 'rescue' },
  { code: /^T(?!\p{L})/u, type: 'technical' },
  { code: /^S(?!\p{L})/u, type: 'hazmat' },
  { code: /^U(?!\p{L})/u, type: 'other', isDrill: true },
  // Support for others, special services, duty trips and system tests, civil protection signals.
  { code: /^(SOF|SD|D|Z)(?!\p{L})/u, type: 'other' },
];
