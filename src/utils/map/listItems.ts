import type { Incident } from '@/services/api';
import { getDistrictName } from '../districts';

export type ListItem = Incident | { id: 'unassigned'; unassignedCount: number };

function isAssigned({ districtId }: Incident): boolean {
  return getDistrictName(districtId) !== null;
}

/** Keeps the order, except that incidents of no known district follow under their own header. */
export function createListItems(incidents: Incident[]): ListItem[] {
  const unassigned = incidents.filter((incident) => !isAssigned(incident));
  if (unassigned.length === 0) return incidents;
  return [
    ...incidents.filter(isAssigned),
    { id: 'unassigned', unassignedCount: unassigned.length },
    ...unassigned,
  ];
}
