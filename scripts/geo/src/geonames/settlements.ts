import { greatest, groups } from 'd3-array';
import type { Settlement } from '../input';
import { markMunicipality } from '../municipality';
import { MUNICIPALITY_NAMES } from './municipalityNames';
import type { GeoNamesRow } from './rows';

/**
 * Selects the row that has the municipality's name: the most populous seat. Most of Upper Austria
 * has no seats; there, only a municipality's own row has Cyrillic or Chinese alternate names.
 */
function findNamesakeRow(rows: GeoNamesRow[]): GeoNamesRow | undefined {
  const seats = rows.filter((row) => row.isSeat);
  if (seats.length > 0) return greatest(seats, (seat) => seat.population);
  const transliteratedRows = rows.filter((row) => row.hasTransliteration);
  return transliteratedRows.length === 1 ? transliteratedRows[0] : undefined;
}

function buildMunicipalitySettlements(code: string, rows: GeoNamesRow[]): Settlement[] {
  const settlements = rows.map((row) => ({ ...row, isMunicipality: false }));
  const [name, rowName = name] = MUNICIPALITY_NAMES[code] ?? [findNamesakeRow(rows)?.name];
  if (!name) return settlements;
  const center = rows.find((row) => row.name === rowName);
  if (!center) throw new Error(`MUNICIPALITY_NAMES[${code}]: no GeoNames row "${rowName}"`);
  return markMunicipality(settlements, { code, name, lat: center.lat, lon: center.lon });
}

export function buildSettlements(rows: GeoNamesRow[]): Settlement[] {
  return groups(rows, (row) => row.municipalityCode).flatMap(([code, municipalityRows]) =>
    buildMunicipalitySettlements(code, municipalityRows),
  );
}
