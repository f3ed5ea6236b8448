import type { StateCode } from '../states/states.js';
import { GAZETTEER } from './gazetteer.js';

const DISTRICT_NAMES = new Map(GAZETTEER.districts.map(({ id, name }) => [id, name]));

/** Returns null if `districtId` is no district of a covered state. */
export function getDistrictName(districtId: string): string | null {
  return DISTRICT_NAMES.get(districtId) ?? null;
}

export function getDistrictIds(stateCode: StateCode): string[] {
  return GAZETTEER.districts
    .filter((district) => district.stateCode === stateCode)
    .map((district) => district.id);
}
