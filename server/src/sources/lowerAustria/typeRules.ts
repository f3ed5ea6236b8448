import { FIRE_WATCH, type TypeRule } from '../shared/typeRules.js';

const RESCUE =
  /rettung(?!sdienst)|personensuche|person in notlage|eingekl|treibende person|tier im wasser/i;

/** The letters of a code are the kind of event; the digit is its severity. */
export const TYPE_RULES: TypeRule[] = [
  { code: /^B\d*$/, text: FIRE_WATCH, type: 'other' },
  { code: /^B\d*$/, type: 'fire' },
  { code: /^T\d*$/, text: RESCUE, type: 'rescue' },
  { code: /^T\d*$/, type: 'technical' },
  { code: /^S\d*$/, type: 'hazmat' },
  { code: /^U\d*$/, type: 'other', isDrill: true },
  // Support for others, special services, duty trips and system tests, civil protection signals.
  { code: /^(SOF|SD|D|Z)\d*$/, type: 'other' },
];
