import type { TypeRule } from '../common/typeRules.js';

/** By the last segment of `NAMEEVENTTYPE`. This project defines the labels. */
export const TYPE_RULES: TypeRule[] = [
  // The meaning of the G and K in BRANDG and BRANDK is unconfirmed, so the label names no size.
  { code: /^BRAND/, type: 'fire', label: 'Brand' },
  { code: /^BMA$/, type: 'fire', label: 'Brandmeldealarm' },
  { code: /^EXPLOSION$/, type: 'fire', label: 'Explosion' },
  { code: /^TECHNIK$/, type: 'technical', label: 'Technischer Einsatz' },
  { code: /^VERKEHR$/, type: 'technical', label: 'Einsatz im Straßenverkehr' },
  { code: /^WASSER$/, type: 'technical', label: 'Wassereinsatz' },
  { code: /^EINSTURZ$/, type: 'technical', label: 'Einsturz' },
  { code: /^BAHN$/, type: 'technical', label: 'Einsatz im Bahnbereich' },
  { code: /^FLUG$/, type: 'technical', label: 'Flugnotfall' },
  { code: /^STROM$/, type: 'technical', label: 'Gefahr durch Strom' },
  { code: /^RETTUNG$/, type: 'rescue', label: 'Rettungseinsatz' },
  { code: /^ABC$/, type: 'hazmat', label: 'Gefahrstoffeinsatz' },
  { code: /^GAS$/, type: 'hazmat', label: 'Gaseinsatz' },
  { code: /^ÖL$/, type: 'hazmat', label: 'Öleinsatz' },
  { code: /^BSW$/, type: 'other', label: 'Brandsicherheitswache' },
  { code: /^UNTERSTÜTZUNG$/, type: 'other', label: 'Unterstützung' },
  { code: /^ERKUND/, type: 'other', label: 'Erkundung' },
  { code: /^EIGEN/, type: 'other', label: 'Eigeneinsatz' },
  { code: /^EREIGNIS/, type: 'other', label: 'Ereignis' },
  { code: /^DF$/, type: 'other', label: 'Dienstfahrt' },
  { code: /^ÜBUNG/, type: 'other', label: 'Übung', isDrill: true },
  { code: /^PROBE/, type: 'other', label: 'Probealarm', isDrill: true },
];
