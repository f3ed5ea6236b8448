import { GEONAMES_CREDIT, OPENSTREETMAP_CREDIT } from '../credits';
import type { Input } from '../input';
import { buildApproximateAreas } from './areas';
import { readGeoNamesRows } from './rows';
import { buildSettlements } from './settlements';

export async function loadGeoNamesInput(): Promise<Input> {
  const settlements = buildSettlements(readGeoNamesRows());
  return {
    areas: await buildApproximateAreas(settlements),
    simplifyIntervalMeters: 600,
    settlements,
    origin: { isApproximate: true, credits: [GEONAMES_CREDIT, OPENSTREETMAP_CREDIT] },
  };
}
