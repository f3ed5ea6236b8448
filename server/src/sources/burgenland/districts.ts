/** Official district codes by the source's abbreviation. */
export const AREA_DISTRICT_IDS = new Map([
  // Eisenstadt, Rust and Eisenstadt-Umgebung share one abbreviation.
  ['E', ['101', '102', '103']],
  ['GS', ['104']],
  ['JE', ['105']],
  ['MA', ['106']],
  ['ND', ['107']],
  ['OP', ['108']],
  ['OW', ['109']],
]);
