import { greatest, group, union } from 'd3-array';
import type { Settlement } from '../input';
import { markMunicipality, type Municipality } from '../municipality';
import type { GeoNamesRow } from './rows';
import { MUNICIPALITY_CENTERS, MUNICIPALITY_NAMES } from './tables';

/** The most populous administrative seat or, without a seat, the most populous row. */
function findMainRow(rows: GeoNamesRow[]): GeoNamesRow | undefined {
  const seats = rows.filter((row) => row.isSeat);
  return greatest(seats.length > 0 ? seats : rows, (row) => row.population);
}

function identifyMunicipality(code: string, rows: GeoNamesRow[]): Municipality {
  const listedCenter = MUNICIPALITY_CENTERS.find((entry) => entry.code === code);
  if (listedCenter) return listedCenter;
  const listedName = MUNICIPALITY_NAMES.find((entry) => entry.code === code);
  const row = listedName ? rows.find(({ name }) => name === listedName.rowName) : findMainRow(rows);
  if (!row) throw new Error(`Municipality ${code} has no GeoNames row "${listedName?.rowName}"`);
  return { code, name: (listedName ?? row).name, lat: row.lat, lon: row.lon };
}

export function buildSettlements(rows: GeoNamesRow[]): Settlement[] {
  const rowsByCode = group(rows, (row) => row.municipalityCode);
  const listedCodes = MUNICIPALITY_CENTERS.map(({ code }) => code);
  return [...union(rowsByCode.keys(), listedCodes)].flatMap((code) => {
    const municipalityRows = rowsByCode.get(code) ?? [];
    return markMunicipality(municipalityRows, identifyMunicipality(code, municipalityRows));
  });
}
