import type { TypeRule } from '../shared/typeRules.js';

/** `code` is matched against `einsatztyp.id`, and `text` against `einsatzsubtyp.id`. */
export const TYPE_RULES: TypeRule[] = [
  { code: /^SELBST$/, type: 'other' },
  { code: /^PROBE$/, type: 'other', isDrill: true },
  { code: /^(B\d-|KL-BRAND)/, type: 'fire' },
  { code: /^S\d-|-ÖL-/, type: 'hazmat' },
  { code: /^FKAT$/, text: /^SCHADSTOFF-/, type: 'hazmat' },
  { code: /-PERS/, type: 'rescue' },
  { code: /./, text: /^(TÜRPERS-TE|PERSINNOT-ÖWR)$/, type: 'rescue' },
  // Stray animals and reptiles are included because Lower Austria reports them as animal rescue.
  { code: /-(TIER-RETTUNG|RETT-KTIER|RETT-ENTLTIER|REPTIL)$/, type: 'rescue' },
  // Support for the ambulance service has the type that Lower Austria and Tyrol give it.
  { code: /^T\d-UNTST-/, type: 'other' },
  { code: /^([TV]\d-|KL-|ÖWR-BERG$)/, type: 'technical' },
  { code: /^(FKAT|ÖWR|ÖWR-SONST)$/, type: 'other' },
];
