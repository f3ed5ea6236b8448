/** Official district codes by zone. A statutory city follows the district that surrounds it. */
const ZONE_DISTRICT_IDS = new Map([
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

/** The parts of the dissolved district Wien-Umgebung, with the zones that they joined. */
const FORMER_ZONES = new Map([
  ['061', '19'],
  ['062', '17'],
  ['063', '03'],
]);

export const ZONES = [...ZONE_DISTRICT_IDS.keys()];

/** The current two-digit zone for `code`, whose leading zero may be missing. Null if unknown. */
export function parseZone(code: string | null): string | null {
  if (code === null) return null;
  const zone = FORMER_ZONES.get(code.padStart(3, '0')) ?? code.padStart(2, '0');
  return ZONE_DISTRICT_IDS.has(zone) ? zone : null;
}

export function getZoneDistrictIds(zone: string | null): string[] {
  return ZONE_DISTRICT_IDS.get(zone ?? '') ?? [];
}
