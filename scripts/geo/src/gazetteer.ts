import { sort } from 'd3-array';
import { roundCoordinate } from './coordinates';
import { DISTRICT_NAMES, getDistrictId, getStateCode, isCoveredDistrict } from './districts';
import type { Settlement } from './input';
import { formatArray } from './output';

export function formatGazetteer(settlements: Settlement[]): string {
  const districts = Object.entries(DISTRICT_NAMES).map(([id, name]) => ({
    id,
    stateCode: getStateCode(id),
    name,
  }));
  const entries = sort(
    settlements,
    (settlement) => settlement.municipalityCode,
    (settlement) => !settlement.isMunicipality,
    (settlement) => settlement.name,
  )
    .map(({ name, municipalityCode, lat, lon, isMunicipality }) => ({
      name,
      municipalityCode,
      districtId: getDistrictId(municipalityCode),
      lat: roundCoordinate(lat),
      lon: roundCoordinate(lon),
      isMunicipality,
    }))
    .filter((entry) => isCoveredDistrict(entry.districtId));
  return `{"districts":${formatArray(districts)},"settlements":${formatArray(entries)}}`;
}
