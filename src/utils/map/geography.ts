// The bundled outlines and towns in map units. Only the lazily loaded map may import this module.
import districtCollection from '@/assets/geo/districts.json';
import stateCollection from '@/assets/geo/states.json';
import towns from '@/assets/geo/towns.json';
import { STATE_CODES } from '@/constants/states';
import type { StateCode } from '@/services/api';
import { getDistrictName } from '../districts';
import {
  containsPoint,
  getBounds,
  getDistance,
  getSize,
  isBetweenCrossings,
  listCrossings,
  type Bounds,
  type Point,
} from './geometry';
import { projectCoordinate } from './projection';

const SAMPLE_GRID_SIZE = 12;

/** Includes Carinthia, Salzburg and Vienna, which the app does not cover. */
export type AustrianStateCode = StateCode | 'K' | 'S' | 'W';

export interface Shape {
  /** Each polygon is its outer ring, followed by its holes. */
  polygons: Point[][][];
  bounds: Bounds;
  labelPoint: Point;
  /** `labelPoint` and a grid of other interior points, nearest first. */
  anchors: Point[];
  /** Estimated, in square map units. */
  area: number;
}

export interface District extends Shape {
  id: string;
  name: string;
}

export interface StateShape extends Shape {
  code: AustrianStateCode;
}

export interface Town {
  name: string;
  districtId: string;
  point: Point;
}

function projectPosition([longitude = 0, latitude = 0]: number[]): Point {
  return projectCoordinate({ latitude, longitude });
}

function sampleInterior(rings: Point[][], bounds: Bounds): Point[] {
  const { width, height } = getSize(bounds);
  const fractions = Array.from(
    { length: SAMPLE_GRID_SIZE },
    (_, index) => (index + 0.5) / SAMPLE_GRID_SIZE,
  );
  return fractions.flatMap((rowFraction) => {
    const y = bounds.top + rowFraction * height;
    const crossings = listCrossings(rings, y);
    return fractions
      .map((columnFraction) => ({ x: bounds.left + columnFraction * width, y }))
      .filter(({ x }) => isBetweenCrossings(crossings, x));
  });
}

function createShape(coordinates: number[][][][], labelPosition: number[]): Shape {
  const polygons = coordinates.map((rings) => rings.map((ring) => ring.map(projectPosition)));
  const bounds = getBounds(polygons.flat(2));
  const labelPoint = projectPosition(labelPosition);
  const samples = sampleInterior(polygons.flat(), bounds).sort(
    (first, second) => getDistance(first, labelPoint) - getDistance(second, labelPoint),
  );
  const { width, height } = getSize(bounds);
  const area = (width * height * samples.length) / SAMPLE_GRID_SIZE ** 2;
  return { polygons, bounds, labelPoint, anchors: [labelPoint, ...samples], area };
}

export const STATE_SHAPES = Object.fromEntries(
  stateCollection.features.map(({ geometry, properties: { code, labelPoint } }) => [
    code,
    { code, ...createShape(geometry.coordinates, labelPoint) },
  ]),
) as Record<AustrianStateCode, StateShape>;

/** Largest first. */
export const TOWNS: Town[] = towns.map(({ name, districtId, lon, lat }) => ({
  name,
  districtId,
  point: projectPosition([lon, lat]),
}));

const districtCache: Partial<Record<StateCode, District[]>> = {};

/** Smallest first. */
export function listDistricts(stateCode: StateCode): District[] {
  districtCache[stateCode] ??= districtCollection.features
    .filter(({ properties }) => properties.stateCode === stateCode)
    .map(({ geometry, properties: { id, labelPoint } }) => ({
      id,
      name: getDistrictName(id) ?? id,
      ...createShape(geometry.coordinates, labelPoint),
    }))
    .sort((first, second) => first.area - second.area);
  return districtCache[stateCode];
}

export function listOtherStates(stateCode: StateCode): StateShape[] {
  return Object.values(STATE_SHAPES).filter(({ code }) => code !== stateCode);
}

export function isCoveredState(code: AustrianStateCode): code is StateCode {
  return STATE_CODES.some((stateCode) => stateCode === code);
}

export function isInsideShape({ bounds, polygons }: Shape, point: Point): boolean {
  return (
    containsPoint(bounds, point) &&
    isBetweenCrossings(listCrossings(polygons.flat(), point.y), point.x)
  );
}

/** Null outside Austria. */
export function findStateCode(point: Point): AustrianStateCode | null {
  return Object.values(STATE_SHAPES).find((shape) => isInsideShape(shape, point))?.code ?? null;
}
