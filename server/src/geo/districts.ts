import type { StateCode } from '../states/states.js';
import { GAZETTEER } from './gazetteer.js';
import { createFullKey, createNameKeys } from './nameKeys.js';

const DISTRICT_NAMES = new Map(GAZETTEER.districts.map(({ id, name }) => [id, name]));

const DISTRICT_SHORT_KEYS = new Map(
  GAZETTEER.districts.map(({ id, name }) => [id, createNameKeys(name).shortKeys]),
);

/** Returns null if `districtId` is no district of a covered state. */
export function getDistrictName(districtId: string): string | null {
  return DISTRICT_NAMES.get(districtId) ?? null;
}

export function getDistrictIds(stateCode: StateCode): string[] {
  return GAZETTEER.districts
    .filter((district) => district.stateCode === stateCode)
    .map((district) => district.id);
}

/** The districts of a state whose name has `townName` as its short form. */
export function findNamesakeDistrictIds(townName: string, stateCode: StateCode): string[] {
  const key = createFullKey(townName);
  return getDistrictIds(stateCode).filter((id) => DISTRICT_SHORT_KEYS.get(id)?.includes(key));
}
