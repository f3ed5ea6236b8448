import { STATES } from '@/constants/states';
import type { Incident } from '@/services/api';
import type { FeedStatus } from '../feedStatus';

const MIN_COUNT_FOR_MANY = 3;

export type DistrictLevel =
  /** The source is current and reports no incident. */
  | 'none'
  | 'few'
  | 'many'
  /** No incident is known, but the source usually leaves the district out. */
  | 'omitted'
  /** No incident is known, but there is no current data. */
  | 'unknown';

export function isOmittedBySource(districtId: string | null): boolean {
  return Object.values(STATES).some(({ omittedDistrictId }) => omittedDistrictId === districtId);
}

export function getDistrictLevel(
  districtId: string,
  incidentCount: number,
  status: FeedStatus,
): DistrictLevel {
  if (incidentCount >= MIN_COUNT_FOR_MANY) return 'many';
  if (incidentCount > 0) return 'few';
  if (status !== 'current') return 'unknown';
  return isOmittedBySource(districtId) ? 'omitted' : 'none';
}

export function filterByDistrict(incidents: Incident[], districtId: string): Incident[] {
  return incidents.filter((incident) => incident.districtId === districtId);
}
