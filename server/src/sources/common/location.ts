import { resolveSettlement } from '../../geo/settlements.js';
import type { StateCode } from '../../states/states.js';
import type { IncidentLocation } from '../adapter.js';
import { classifyLocationName, type LocationName } from './locationName.js';

export interface Point {
  lat: number;
  lon: number;
}

export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The published point, or null if it is incomplete or outside `bounds`. */
export function validatePoint(
  { lat, lon }: { lat: number | null; lon: number | null },
  { south, north, west, east }: BoundingBox,
): Point | null {
  if (lat === null || lon === null) return null;
  return lat >= south && lat <= north && lon >= west && lon <= east ? { lat, lon } : null;
}

/** Derives the precision from what is known. `point` stands for a settlement, not for the scene. */
export function createLocation(
  name: LocationName,
  districtId: string | null,
  point: Point | null,
): IncidentLocation {
  const precisionWithoutPoint = districtId === null ? 'none' : 'district';
  return {
    ...name,
    districtId,
    lat: point?.lat ?? null,
    lon: point?.lon ?? null,
    locationPrecision: point ? 'municipality' : precisionWithoutPoint,
  };
}

interface ResolutionOptions {
  resolvesVillages?: boolean;
  /** True if the area has a settlement of that name, whether or not the gazetteer lists it. */
  existsInArea?: (name: string) => boolean;
}

/** `areaDistrictIds` are the districts of the source's area code, or empty without one. */
export function resolveLocation(
  publishedName: string | null,
  stateCode: StateCode,
  areaDistrictIds: string[],
  { resolvesVillages = false, existsInArea }: ResolutionOptions = {},
): IncidentLocation {
  const name = classifyLocationName(publishedName);
  const settlement =
    name.municipality && resolveSettlement(name.municipality, stateCode, areaDistrictIds);
  if (settlement && (resolvesVillages || !settlement.isVillage)) {
    const { municipality, districtId } = settlement;
    const isNamesake =
      !areaDistrictIds.includes(districtId) && existsInArea?.(name.municipality ?? '');
    if (!isNamesake) {
      return createLocation({ municipality, locationText: null }, districtId, settlement);
    }
  }
  const [districtId = null, ...otherDistrictIds] = areaDistrictIds;
  return createLocation(name, otherDistrictIds.length === 0 ? districtId : null, null);
}

/** The district of `location` as a search scope, which is empty if the district is unknown. */
export function listDistrictIds({ districtId }: IncidentLocation): string[] {
  return districtId === null ? [] : [districtId];
}
