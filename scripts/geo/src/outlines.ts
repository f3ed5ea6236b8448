import { sort } from 'd3-array';
import type { Feature, MultiPolygon, Polygon } from 'geojson';
import { COORDINATE_DECIMALS, roundCoordinate } from './coordinates';
import { getStateCode, isCoveredDistrict } from './districts';
import type { Input, PolygonLayer } from './input';
import { runMapshaper } from './mapshaper';
import { findInnerPoint, getPolygons } from './polygons';

const MIN_PART_AREA = '3km2';
const PRECISION_DEGREES = 1 / 10 ** COORDINATE_DECIMALS;

/**
 * Factors on the simplification interval. The map draws a small state at a larger scale, and an
 * uncovered one only as background. A shared arc takes the smaller factor.
 */
const STATE_INTERVAL_FACTORS: Record<string, number> = { V: 0.5, B: 0.8, K: 2, S: 2 };
const CITY_INTERVAL_FACTOR = 0.6;
const MAX_CITY_AREA_SQUARE_METERS = 170e6;

/** A covered district, or a whole uncovered state with its code as `id`. */
interface Region {
  id: string;
  stateCode: string;
}

function buildRegions({ areas, simplifyIntervalMeters }: Input): Promise<PolygonLayer<Region>> {
  const features = areas.features.map((area) => {
    const { districtId } = area.properties;
    const stateCode = getStateCode(districtId);
    const id = isCoveredDistrict(districtId) ? districtId : stateCode;
    return {
      ...area,
      properties: { id, stateCode, factor: STATE_INTERVAL_FACTORS[stateCode] ?? 1 },
    };
  });
  return runMapshaper(
    [
      '-i areas.json',
      '-dissolve2 id copy-fields=stateCode,factor',
      `-each "factor = ${CITY_INTERVAL_FACTOR}" where="this.area < ${MAX_CITY_AREA_SQUARE_METERS}"`,
      `-simplify weighted variable interval="factor * ${simplifyIntervalMeters}" keep-shapes`,
      `-filter-slivers min-area=${MIN_PART_AREA} sliver-control=0`,
      `-snap precision=${PRECISION_DEGREES} fix-geometry`,
      `-clean gap-fill-area=${MIN_PART_AREA}`,
      '-filter-fields id,stateCode',
      `-o output.json format=geojson precision=${PRECISION_DEGREES}`,
    ],
    { 'areas.json': { ...areas, features } },
  );
}

function createOutline(geometry: Polygon | MultiPolygon, properties: object): Feature {
  return {
    type: 'Feature',
    properties: { ...properties, labelPoint: findInnerPoint(geometry).map(roundCoordinate) },
    geometry: { type: 'MultiPolygon', coordinates: getPolygons(geometry) },
  };
}

export async function buildOutlines(
  input: Input,
): Promise<Record<'districts' | 'states', Feature[]>> {
  const regions = await buildRegions(input);
  const states = await runMapshaper<PolygonLayer<{ stateCode: string }>>(
    ['-i regions.json', '-dissolve stateCode', '-o output.json format=geojson'],
    { 'regions.json': regions },
  );
  return {
    districts: sort(regions.features, ({ properties }) => properties.id)
      .filter(({ properties }) => isCoveredDistrict(properties.id))
      .map(({ geometry, properties }) => createOutline(geometry, properties)),
    states: sort(states.features, ({ properties }) => properties.stateCode).map(
      ({ geometry, properties }) => createOutline(geometry, { code: properties.stateCode }),
    ),
  };
}
