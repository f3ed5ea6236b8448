export interface Zone {
  /** Two digits. */
  code: string;
  /** Official codes. A statutory city follows the district that surrounds it. */
  districtIds: string[];
  /** The zones that share a border with this one. */
  neighborCodes: string[];
}

export const ZONES: Zone[] = [
  { code: '01', districtIds: ['305', '303'], neighborCodes: ['12', '18'] },
  { code: '02', districtIds: ['306'], neighborCodes: ['03', '11', '14', '17', '21'] },
  { code: '03', districtIds: ['307'], neighborCodes: ['02', '04', '14'] },
  { code: '04', districtIds: ['308'], neighborCodes: ['03', '09', '13'] },
  { code: '05', districtIds: ['309'], neighborCodes: ['20', '22'] },
  { code: '07', districtIds: ['310'], neighborCodes: ['08', '09', '10', '13', '19'] },
  { code: '08', districtIds: ['311'], neighborCodes: ['07', '10', '20', '22'] },
  { code: '09', districtIds: ['312'], neighborCodes: ['04', '07', '13', '19'] },
  { code: '10', districtIds: ['313', '301'], neighborCodes: ['07', '08', '12', '17', '19', '22'] },
  { code: '11', districtIds: ['314'], neighborCodes: ['02', '15', '17', '18', '21'] },
  { code: '12', districtIds: ['315'], neighborCodes: ['01', '10', '17', '18', '22'] },
  { code: '13', districtIds: ['316'], neighborCodes: ['04', '07', '09'] },
  { code: '14', districtIds: ['317'], neighborCodes: ['02', '03', '17'] },
  { code: '15', districtIds: ['318'], neighborCodes: ['11', '21'] },
  {
    code: '17',
    districtIds: ['319', '302'],
    neighborCodes: ['02', '10', '11', '12', '14', '18', '19'],
  },
  { code: '18', districtIds: ['320'], neighborCodes: ['01', '11', '12', '17'] },
  { code: '19', districtIds: ['321'], neighborCodes: ['07', '09', '10', '17'] },
  { code: '20', districtIds: ['322'], neighborCodes: ['05', '08', '22'] },
  { code: '21', districtIds: ['323', '304'], neighborCodes: ['02', '11', '15'] },
  { code: '22', districtIds: ['325'], neighborCodes: ['05', '08', '10', '12', '20'] },
];

const ZONES_BY_PUBLISHED_CODE = new Map<string, Zone>([
  ...ZONES.map((zone) => [zone.code, zone] as const),
  // The parts of the dissolved district Wien-Umgebung, with the zone and district that they joined.
  ['061', { code: '19', districtIds: ['321'], neighborCodes: ['09', '17'] }],
  ['062', { code: '17', districtIds: ['319'], neighborCodes: ['02', '14', '19'] }],
  ['063', { code: '03', districtIds: ['307'], neighborCodes: ['02', '04', '14'] }],
]);

/** The leading zero of `publishedCode` may be missing. Returns null for an unknown code. */
export function parseZone(publishedCode: string | null): Zone | null {
  if (publishedCode === null) return null;
  return (
    ZONES_BY_PUBLISHED_CODE.get(publishedCode) ??
    ZONES_BY_PUBLISHED_CODE.get(`0${publishedCode}`) ??
    null
  );
}

export function findDistrictZone(districtId: string | null): Zone | null {
  return ZONES.find((zone) => zone.districtIds.some((id) => id === districtId)) ?? null;
}
