import towns from '@/assets/geo/towns.json';
import { listDistricts } from '@/utils/map/geography';

export const BADEN = { districtId: '306', municipality: 'Baden', lat: 48.005, lon: 16.233 };
export const BAD_VOESLAU = {
  districtId: '306',
  municipality: 'Bad Vöslau',
  lat: 47.966,
  lon: 16.214,
};
export const HORN = { districtId: '311', municipality: 'Horn', lat: 48.663, lon: 15.656 };
export const ZWETTL = { districtId: '325', municipality: 'Zwettl', lat: 48.607, lon: 15.167 };
export const LINZ = {
  stateCode: 'OO',
  districtId: '401',
  municipality: 'Linz',
  lat: 48.306,
  lon: 14.286,
};
export const GRAZ = {
  stateCode: 'ST',
  districtId: '601',
  municipality: 'Graz',
  lat: 47.067,
  lon: 15.45,
};
export const VIENNA = { lat: 48.208, lon: 16.373 };

export const NO_COORDINATES = { lat: null, lon: null, locationPrecision: 'district' };

/** Overrides for `count` incidents at different points in and around a state's towns. */
export function spreadIncidents(count, stateCode = 'NO') {
  const districtIds = listDistricts(stateCode).map(({ id }) => id);
  const stateTowns = towns.filter(({ districtId }) => districtIds.includes(districtId));
  return Array.from({ length: count }, (_, index) => {
    const { name, districtId, lat, lon } = stateTowns[index % stateTowns.length];
    const round = Math.floor(index / stateTowns.length);
    return {
      stateCode,
      districtId,
      municipality: name,
      lat: lat + 0.02 * Math.sin(round),
      lon: lon + 0.03 * Math.sin(round * 1.7),
    };
  });
}
