import { getDistrictIds, getDistrictName } from '../../geo/districts.js';
import { createNameKeys } from '../../geo/nameKeys.js';
import { findMunicipality } from '../../geo/settlements.js';
import { foldName } from '../../text/names.js';
import type { IncidentLocation } from '../adapter.js';
import { createLocation, resolveLocation } from '../common/location.js';
import { classifyLocationName } from '../common/locationName.js';

/** By the folded form of a `CITY` that names only a district. */
const DISTRICT_IDS = new Map(
  getDistrictIds('T').map((id) => [foldName(`Bezirk ${getDistrictName(id)}`), id]),
);

/** The districts that a range of postal codes can reach. Only the last two have a single one. */
const POSTAL_AREAS = [
  { postalCodes: /^6[01]\d\d$/, districtIds: ['701', '702', '703', '709'] },
  { postalCodes: /^6[23]\d\d$/, districtIds: ['704', '705', '709'] },
  { postalCodes: /^6[45]\d\d$/, districtIds: ['702', '703', '706'] },
  { postalCodes: /^66\d\d$/, districtIds: ['708'] },
  { postalCodes: /^99\d\d$/, districtIds: ['707'] },
];

function getPostalDistrictIds(postalCode: string): string[] {
  return POSTAL_AREAS.find(({ postalCodes }) => postalCodes.test(postalCode))?.districtIds ?? [];
}

/** Several districts have too many villages that the gazetteer lacks to resolve a bare "Aschau". */
function resolveInPostalArea(city: string | null, districtIds: string[]): IncidentLocation {
  const { municipality } = classifyLocationName(city);
  if (!municipality || districtIds.length === 1 || createNameKeys(municipality).qualifier !== '') {
    return resolveLocation(city, 'T', districtIds);
  }
  // "in Tirol" only distinguishes a name from those in other states.
  const officialName = findMunicipality(`${municipality} in Tirol`, districtIds)?.municipality;
  return resolveLocation(officialName ?? city, 'T', []);
}

export function resolveCity(city: string | null, postalCode: string | null): IncidentLocation {
  const districtId = DISTRICT_IDS.get(foldName(city ?? ''));
  return districtId
    ? createLocation({ municipality: null, locationText: city }, districtId, null)
    : resolveInPostalArea(city, getPostalDistrictIds(postalCode ?? ''));
}
