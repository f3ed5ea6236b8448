import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { Municipality } from '../municipality';

/** A position inside the district `districtId`. */
export interface Site {
  districtId: string;
  lat: number;
  lon: number;
}

/** A summit or pass on the boundary between `districtId` and `neighborId`. */
export interface BorderLandmark extends Site {
  name: string;
  neighborId: string;
}

interface MunicipalityName {
  code: string;
  name: string;
  /** The GeoNames row that provides the position. */
  rowName: string;
}

function readTable<Row>(fileName: string): Row[] {
  return parse<Row>(readFileSync(new URL(fileName, import.meta.url)), {
    columns: true,
    cast: (value, { column }) => (column === 'lat' || column === 'lon' ? Number(value) : value),
  });
}

/** Municipalities that are not named after their main GeoNames row. */
export const MUNICIPALITY_NAMES = readTable<MunicipalityName>('municipalityNames.csv');

/** Municipalities whose main settlement GeoNames lacks. */
export const MUNICIPALITY_CENTERS = readTable<Municipality>('municipalityCenters.csv');

/** Sites for areas without a settlement in GeoNames: city quarters and valleys. */
export const INNER_LANDMARKS = readTable<Site>('innerLandmarks.csv');

export const BORDER_LANDMARKS = readTable<BorderLandmark>('borderLandmarks.csv');
