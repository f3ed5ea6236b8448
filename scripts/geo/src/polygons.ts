import { greatest } from 'd3-array';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import polylabel from 'polylabel';
import { projectPosition, unprojectPoint } from './coordinates';
import type { PolygonLayer } from './input';
import { runMapshaper } from './mapshaper';

const INNER_POINT_PRECISION_KM = 0.1;

export function getPolygons(geometry: Polygon | MultiPolygon): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

/** Returns the pole of inaccessibility: the inner point that is farthest from the outline. */
export function findInnerPoint(geometry: Polygon | MultiPolygon): [lon: number, lat: number] {
  const poles = getPolygons(geometry).map((rings) =>
    polylabel(
      rings.map((ring) => ring.map(projectPosition)),
      INNER_POINT_PRECISION_KM,
    ),
  );
  const pole = greatest(poles, ({ distance }) => distance);
  if (!pole) throw new Error('geometry has no polygon');
  return unprojectPoint(pole);
}

/** Adds to each of `points` the `field` of the polygon that contains it, or null outside `layer`. */
export function joinContainingPolygon<
  Row extends { lat: number; lon: number },
  Field extends string,
>(
  points: Row[],
  layer: PolygonLayer<Record<NoInfer<Field>, string>>,
  field: Field,
): Promise<(Row & Record<Field, string | null>)[]> {
  return runMapshaper(
    [
      '-i points.json',
      '-points x=lon y=lat',
      `-join layer.json fields=${field}`,
      '-o output.json format=json',
    ],
    { 'points.json': points, 'layer.json': layer },
  );
}
