import type { Position } from 'geojson';

/** Three decimals are about 100 m. */
export const COORDINATE_DECIMALS = 3;

const KM_PER_LATITUDE_DEGREE = 111.2;
/** At 47.6° N; within Austria the true value differs by less than 3%. */
const KM_PER_LONGITUDE_DEGREE = 75;

/** Plane coordinates in kilometers. */
export type Point = [x: number, y: number];

export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

export function projectPosition([lon = NaN, lat = NaN]: Position): Point {
  return [lon * KM_PER_LONGITUDE_DEGREE, lat * KM_PER_LATITUDE_DEGREE];
}

export function unprojectPoint([x, y]: Point): [lon: number, lat: number] {
  return [x / KM_PER_LONGITUDE_DEGREE, y / KM_PER_LATITUDE_DEGREE];
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}
