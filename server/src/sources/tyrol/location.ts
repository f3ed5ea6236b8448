import { createSlug } from '../../text/names.js';
import type { IncidentLocation } from '../adapter.js';
import { createLocation, resolveLocation } from '../shared/location.js';

/** By the slug of a `CITY` that names only a district. */
const DISTRICT_IDS = new Map([
  ['bezirk-innsbruck-stadt', '701'],
  ['bezirk-imst', '702'],
  ['bezirk-innsbruck-land', '703'],
  ['bezirk-kitzbuehel', '704'],
  ['bezirk-kufstein', '705'],
  ['bezirk-landeck', '706'],
  ['bezirk-lienz', '707'],
  ['bezirk-reutte', '708'],
  ['bezirk-schwaz', '709'],
]);

/** All other ranges of postal codes cross district borders. */
function getPostalDistrictIds(postalCode: string): string[] {
  if (/^99\d\d$/.test(postalCode)) return ['707'];
  return /^66\d\d$/.test(postalCode) ? ['708'] : [];
}

export function resolveCity(city: string | null, postalCode: string | null): IncidentLocation {
  const districtId = DISTRICT_IDS.get(createSlug(city ?? ''));
  return districtId
    ? createLocation({ municipality: null, locationText: city }, districtId, null)
    : resolveLocation(city, 'T', getPostalDistrictIds(postalCode ?? ''));
}
