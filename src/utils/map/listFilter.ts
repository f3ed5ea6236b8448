import type { Incident } from '@/services/api';
import { filterByDistrict } from './districtLevels';

/** What a tap on the map narrowed the list to. */
export type ListFilter =
  { kind: 'district'; districtId: string } | { kind: 'cluster'; incidentIds: Set<string> };

export function applyListFilter(incidents: Incident[], filter: ListFilter | null): Incident[] {
  if (!filter) return incidents;
  return filter.kind === 'district'
    ? filterByDistrict(incidents, filter.districtId)
    : incidents.filter(({ id }) => filter.incidentIds.has(id));
}

export function getFilteredDistrictId(filter: ListFilter | null): string | null {
  return filter?.kind === 'district' ? filter.districtId : null;
}

/** Differs between filters that select different incidents. */
export function getListFilterKey(filter: ListFilter | null): string {
  if (filter?.kind === 'cluster') return [...filter.incidentIds].join();
  return filter?.districtId ?? '';
}
