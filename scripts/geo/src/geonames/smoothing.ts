import { pairs, range, sum } from 'd3-array';
import { getDistance, type Point } from '../coordinates';

const VERTEX_SPACING_KM = 0.25;
/** Each pass rounds the corners further and shrinks small districts a little. */
const SMOOTHING_PASS_COUNT = 28;

interface Vertex {
  point: Point;
  /** Both ends of each segment that touches this vertex. */
  neighborhood: Vertex[];
}

function densifyArc(arc: Point[]): Point[] {
  const points = pairs(arc).flatMap(([from, to]) => {
    const stepCount = Math.ceil(getDistance(from, to) / VERTEX_SPACING_KM);
    return range(stepCount).map((step): Point => [
      from[0] + ((to[0] - from[0]) * step) / stepCount,
      from[1] + ((to[1] - from[1]) * step) / stepCount,
    ]);
  });
  return [...points, ...arc.slice(-1)];
}

function getCentroid(vertices: Vertex[]): Point {
  return [
    sum(vertices, ({ point }) => point[0]) / vertices.length,
    sum(vertices, ({ point }) => point[1]) / vertices.length,
  ];
}

/** Laplacian smoothing of the graph that `arcs` form. Arcs that meet at a junction stay joined. */
export function smoothArcs(arcs: Point[][]): Point[][] {
  const verticesByKey = new Map<string, Vertex>();
  const vertexArcs = arcs.map((arc) =>
    densifyArc(arc).map((point) => {
      const vertex = verticesByKey.get(point.join()) ?? { point, neighborhood: [] };
      verticesByKey.set(point.join(), vertex);
      return vertex;
    }),
  );
  for (const segment of vertexArcs.flatMap((arc) => pairs(arc))) {
    for (const vertex of segment) vertex.neighborhood.push(...segment);
  }
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    for (const vertex of verticesByKey.values()) vertex.point = getCentroid(vertex.neighborhood);
  }
  return vertexArcs.map((arc) => arc.map((vertex) => vertex.point));
}
