import { getDistrictIds } from '../../src/geo/districts.js';
import { GAZETTEER, type GazetteerEntry } from '../../src/geo/gazetteer.js';
import { AREA_DISTRICT_IDS as BURGENLAND_AREAS } from '../../src/sources/burgenland/districts.js';
import { ZONES } from '../../src/sources/lowerAustria/zones.js';
import { mapStateCodes } from '../../src/states/states.js';
import type { SimulatedDepartment } from './simulatedIncident.js';

/** Linz and Graz, which the real sources omit. */
const UNCOVERED_DISTRICT_IDS = ['401', '601'];

/** They share their source's area code with another district, so the code alone names neither. */
const SHARED_AREA_DISTRICT_IDS = [
  ...ZONES.map((zone) => zone.districtIds),
  ...BURGENLAND_AREAS.values(),
]
  .filter((districtIds) => districtIds.length > 1)
  .flat();

export const MUNICIPALITIES = mapStateCodes((stateCode) => {
  const districtIds = getDistrictIds(stateCode).filter(
    (districtId) => !UNCOVERED_DISTRICT_IDS.includes(districtId),
  );
  return GAZETTEER.settlements.filter(
    (entry) => entry.isMunicipality && districtIds.includes(entry.districtId),
  );
});

export function hasOwnAreaCode({ districtId }: GazetteerEntry): boolean {
  return !SHARED_AREA_DISTRICT_IDS.includes(districtId);
}

export function getMunicipalDepartment(municipality: GazetteerEntry): SimulatedDepartment {
  const { name, districtId, municipalityCode } = municipality;
  return { name, districtId, serialNumber: `2${municipalityCode.slice(-2)}` };
}

/** The department of `origin`, followed by those of the nearest `municipalities`. */
export function listNearestDepartments(
  origin: GazetteerEntry,
  municipalities: GazetteerEntry[],
  departmentCount: number,
): SimulatedDepartment[] {
  const getDistance = ({ lat, lon }: GazetteerEntry): number =>
    (lat - origin.lat) ** 2 + (lon - origin.lon) ** 2;
  return municipalities
    .filter(({ districtId }) => districtId === origin.districtId)
    .sort((a, b) => getDistance(a) - getDistance(b))
    .slice(0, departmentCount)
    .map(getMunicipalDepartment);
}
