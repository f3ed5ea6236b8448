export interface Zone {
  /** Two digits. */
  code: string;
  districtIds: string[];
}

/** Official district codes by zone. A statutory city follows the district that surrounds it. */
export const ZONE_DISTRICT_IDS = new Map([
  ['01', ['305', '303']],
  ['02', ['306']],
  ['03', ['307']],
  ['04', ['308']],
  ['05', ['309']],
  ['07', ['310']],
  ['08', ['311']],
  ['09', ['312']],
  ['10', ['313', '301']],
  ['11', ['314']],
  ['12', ['315']],
  ['13', ['316']],
  ['14', ['317']],
  ['15', ['318']],
  ['17', ['319', '302']],
  ['18', ['320']],
  ['19', ['321']],
  ['20', ['322']],
  ['21', ['323', '304']],
  ['22', ['325']],
]);

/** The parts of the dissolved district Wien-Umgebung, with the zone and district that they joined. */
const FORMER_ZONES = new Map<string, Zone>([
  ['061', { code: '19', districtIds: ['321'] }],
  ['062', { code: '17', districtIds: ['319'] }],
  ['063', { code: '03', districtIds: ['307'] }],
]);

/** The leading zero of `publishedCode` may be missing. Returns null for an unknown code. */
export function parseZone(publishedCode: string | null): Zone | null {
  if (publishedCode === null) return null;
  const code = publishedCode.padStart(2, '0');
  const districtIds = ZONE_DISTRICT_IDS.get(code);
  return districtIds ? { code, districtIds } : (FORMER_ZONES.get(code.padStart(3, '0')) ?? null);
}
