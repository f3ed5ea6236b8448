import type { TypeRule } from '../common/typeRules.js';

/** `code` is `einsatztyp.id`, `text` is `einsatzsubtyp.id` and `category` is `einsatzart`. */
export const TYPE_RULES: TypeRule[] = [
  { code: /^SELBST$/, type: 'other' },
  { code: /^PROBE$/, type: 'other', isDrill: true },
  { category: /^BRAND$/, type: 'fire' },
  { code: /^(B\d-|KL-BRAND)/, type: 'fire' },
  { code: /^S\d-|-ÖL-/, type: 'hazmat' },
  { text: /^SCHADSTOFF-FKAT$/, type: 'hazmat' },
  { code: /-PERS|^T\d-TIER-RETTUNG$|^KL-RETT-KTIER$/, type: 'rescue' },
  { text: /^(TÜRPERS-TE|PERSINNOT-ÖWR)$/, type: 'rescue' },
  { code: /^([TV]\d-|KL-|ÖWR-BERG$)/, type: 'technical' },
  { code: /^(FKAT|ÖWR|ÖWR-SONST)$/, type: 'other' },
];
