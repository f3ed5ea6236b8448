import { foldName } from '../../../server/src/text/names';
import type { Settlement } from './input';

export interface Municipality {
  code: string;
  name: string;
  lat: number;
  lon: number;
}

/**
 * Returns the `settlements` of one municipality with exactly one entry for the municipality itself.
 * A settlement of the same name becomes that entry and keeps its position.
 */
export function markMunicipality(
  settlements: Omit<Settlement, 'isMunicipality'>[],
  { code, name, lat, lon }: Municipality,
): Settlement[] {
  const namesake = settlements.find((settlement) => foldName(settlement.name) === foldName(name));
  return [
    { municipalityCode: code, population: 0, lat, lon, ...namesake, name, isMunicipality: true },
    ...settlements
      .filter((settlement) => settlement !== namesake)
      .map((settlement) => ({ ...settlement, isMunicipality: false })),
  ];
}
