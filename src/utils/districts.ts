import districtNames from '@/assets/geo/districtNames.json';

const DISTRICT_NAMES: Partial<Record<string, string>> = districtNames;

/** Null for a missing or unknown `districtId`. */
export function getDistrictName(districtId: string | null): string | null {
  return districtId === null ? null : (DISTRICT_NAMES[districtId] ?? null);
}
