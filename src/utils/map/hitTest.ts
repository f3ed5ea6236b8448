import { isInsideShape, type District } from './geography';
import { getDistance, type Point } from './geometry';

/** In pixels: half of a touch target. */
const TAP_RADIUS = 22;
/** In square map units, about 200 km²: above every statutory city and below every rural district. */
const MAX_CITY_AREA = 35_000;

/** A city district that is smaller than a touch target also takes the taps around it. */
export function findTappedDistrict(
  districts: District[],
  point: Point,
  resolution: number,
): District | undefined {
  const getPixelDistance = ({ labelPoint }: District): number =>
    getDistance(labelPoint, point) / resolution;
  const candidates = districts.filter(
    (district) =>
      isInsideShape(district, point) ||
      (district.area < MAX_CITY_AREA && getPixelDistance(district) <= TAP_RADIUS),
  );
  // The nearest center wins, so that the district around a city keeps its own middle.
  return candidates.sort((first, second) => getPixelDistance(first) - getPixelDistance(second))[0];
}
