import { getDistrictName } from '../geo/districts.js';
import { STATES } from '../states/states.js';
import type { Incident } from './schemas.js';

const TYPE_NAMES: Record<Incident['type'], string> = {
  fire: 'Brand',
  technical: 'Technischer Einsatz',
  hazmat: 'Schadstoffeinsatz',
  rescue: 'Rettungseinsatz',
  other: 'Einsatz',
};

export function getTypeLabel({ typeText, type }: Incident): string {
  return typeText ?? TYPE_NAMES[type];
}

/** The municipality, else the district, else the state. */
export function getLocationLabel({ municipality, districtId, stateCode }: Incident): string {
  const districtName = districtId && getDistrictName(districtId);
  // Most districts bear the name of a town.
  return municipality ?? (districtName ? `Bezirk ${districtName}` : STATES[stateCode].name);
}
