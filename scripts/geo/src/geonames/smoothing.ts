import { isDeepStrictEqual } from 'node:util';
import { pairs, range } from 'd3-array';
import { getDistance, type Point } from '../coordinates';

const VERTEX_SPACING_KM = 0.25;
const SMOOTHING_PASS_COUNT = 40;

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

function densifyArc(arc: Point[]): Point[] {
  const points = pairs(arc).flatMap(([from, to]) => {
    const stepCount = Math.ceil(getDistance(from, to) / VERTEX_SPACING_KM);
    return range(stepCount).map((step) => interpolatePoint(from, to, step / stepCount));
  });
  return [...points, ...arc.slice(-1)];
}

/**
 * Rounds the corners of an arc by repeatedly replacing its vertices with its segments' midpoints.
 * The ends of an open arc are junctions with other arcs and stay fixed.
 */
export function smoothArc(arc: Point[]): Point[] {
  const isRing = isDeepStrictEqual(arc[0], arc.at(-1));
  let points = densifyArc(arc);
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    const midpoints = pairs(points, (from, to) => interpolatePoint(from, to, 0.5));
    points = isRing
      ? [...midpoints, ...midpoints.slice(0, 1)]
      : [...arc.slice(0, 1), ...midpoints, ...arc.slice(-1)];
  }
  return points;
}
