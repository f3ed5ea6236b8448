import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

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

function readLandmarks<Landmark>(fileName: string): Landmark[] {
  return parse<Landmark>(readFileSync(new URL(fileName, import.meta.url)), {
    columns: true,
    cast: (value, { column }) => (column === 'lat' || column === 'lon' ? Number(value) : value),
  });
}

/** Returns sites for areas that GeoNames lacks: city quarters, small municipalities, valleys. */
export function readInnerLandmarks(): Site[] {
  return readLandmarks('innerLandmarks.csv');
}

export function readBorderLandmarks(): BorderLandmark[] {
  return readLandmarks('borderLandmarks.csv');
}
