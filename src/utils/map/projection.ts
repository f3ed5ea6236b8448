// Map units are Web Mercator coordinates: 1,000 per degree of longitude, with y growing southward.
// The origin lies in Austria, which keeps values small enough for single-precision transforms.
import { getBounds, type Point } from './geometry';

const UNITS_PER_DEGREE = 1000;
const ORIGIN = { longitude: 13, mercatorY: 54 };
const RADIANS_PER_DEGREE = Math.PI / 180;

/** At Austria's mean latitude; the error at its borders is under 3%. */
export const UNITS_PER_KILOMETER = 13.3;

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export function projectCoordinate({ latitude, longitude }: Coordinate): Point {
  const mercatorY = Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return {
    x: (longitude - ORIGIN.longitude) * UNITS_PER_DEGREE,
    y: (ORIGIN.mercatorY - mercatorY) * UNITS_PER_DEGREE,
  };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  const mercatorY = ORIGIN.mercatorY - y / UNITS_PER_DEGREE;
  return {
    latitude: Math.atan(Math.sinh(mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    longitude: ORIGIN.longitude + x / UNITS_PER_DEGREE,
  };
}

export const AUSTRIA_BOUNDS = getBounds([
  projectCoordinate({ latitude: 46.35, longitude: 9.5 }),
  projectCoordinate({ latitude: 49.05, longitude: 17.2 }),
]);
