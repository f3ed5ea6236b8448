import { intersection, least } from 'd3-array';
import { getDistance, projectPosition, type Point } from '../coordinates';
import type { BorderLandmark } from './tables';

/** One pass per radius: the first ones move whole stretches, the last ones fit the landmarks. */
const PASS_RADII_KM = [8, 7, 6, 5, 4, 3];
/** A Gaussian displacement below 1.16 radii is injective, so arcs cannot come to cross. */
const MAX_DISPLACEMENT_IN_RADII = 0.5;
const DAMPING = 0.5;

/** Moves the plane around `from` towards `to`, with a weight that decays with the distance. */
function displaceArcs(arcs: Point[][], from: Point, to: Point, radiusKm: number): Point[][] {
  const fraction = Math.min(
    DAMPING,
    (MAX_DISPLACEMENT_IN_RADII * radiusKm) / getDistance(from, to),
  );
  return arcs.map((arc) =>
    arc.map((point) => {
      const weight = fraction * Math.exp(-((getDistance(point, from) / radiusKm) ** 2));
      return [point[0] + (to[0] - from[0]) * weight, point[1] + (to[1] - from[1]) * weight];
    }),
  );
}

/** Deforms `arcs` so that the boundary between each landmark's two districts passes close to it. */
export function warpArcs(
  arcs: Point[][],
  arcIndexesByDistrict: Map<string, number[]>,
  landmarks: BorderLandmark[],
): Point[][] {
  let warpedArcs = arcs;
  for (const radiusKm of PASS_RADII_KM) {
    for (const { name, districtId, neighborId, lat, lon } of landmarks) {
      const sharedIndexes = intersection(
        arcIndexesByDistrict.get(districtId) ?? [],
        arcIndexesByDistrict.get(neighborId) ?? [],
      );
      const boundary = warpedArcs.filter((_, index) => sharedIndexes.has(index)).flat();
      const target = projectPosition([lon, lat]);
      const nearest = least(boundary, (point) => getDistance(point, target));
      if (!nearest) {
        throw new Error(`Landmark "${name}": ${districtId} and ${neighborId} share no boundary`);
      }
      warpedArcs = displaceArcs(warpedArcs, nearest, target, radiusKm);
    }
  }
  return warpedArcs;
}
