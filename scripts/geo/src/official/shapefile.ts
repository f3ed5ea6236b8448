import { readFile } from 'node:fs/promises';
import { DISTRICT_NAMES, getDistrictId, getStateCode, isCoveredDistrict } from '../districts';
import type { PolygonLayer } from '../input';
import { runMapshaper } from '../mapshaper';
import { joinContainingPolygon } from '../polygons';

/** MGI / Austria Lambert. Named explicitly, because a .prj file can omit the datum shift. */
const SHAPEFILE_CRS = 'EPSG:31287';
const GRAZ_CENTER = { lat: 47.07, lon: 15.44 };

export type MunicipalityLayer = PolygonLayer<{ code: string; name: string }>;

function assertDistrictsMatch(municipalities: MunicipalityLayer): void {
  const expectedIds = Object.keys(DISTRICT_NAMES);
  const coveredStates = new Set(expectedIds.map(getStateCode));
  const ids = new Set(
    municipalities.features.map(({ properties }) => getDistrictId(properties.code)),
  );
  const missingId = expectedIds.find((id) => !ids.has(id));
  if (missingId) throw new Error(`The shapefile has no municipality in district ${missingId}`);
  const unknownId = [...ids].find(
    (id) => coveredStates.has(getStateCode(id)) && !isCoveredDistrict(id),
  );
  if (unknownId) throw new Error(`The shapefile's district ${unknownId} is not in DISTRICT_NAMES`);
}

async function assertProjectionMatches(municipalities: MunicipalityLayer): Promise<void> {
  const [center] = await joinContainingPolygon([GRAZ_CENTER], municipalities, 'name');
  if (center?.name !== 'Graz') throw new Error(`The shapefile is not in ${SHAPEFILE_CRS}`);
}

/** Reads Statistik Austria's zipped municipality shapefile and reprojects it to WGS 84. */
export async function readMunicipalityShapefile(filePath: string): Promise<MunicipalityLayer> {
  const municipalities = await runMapshaper<MunicipalityLayer>(
    [
      '-i municipalities.zip',
      // mapshaper also imports the archive's text files, as tables.
      '-target * type=polygon',
      '-filter-fields g_id,g_name',
      '-each "code = String(g_id), name = g_name"',
      '-dissolve code copy-fields=name',
      `-proj wgs84 init=${SHAPEFILE_CRS}`,
      '-o output.json format=geojson',
    ],
    { 'municipalities.zip': await readFile(filePath) },
  ).catch((cause: Error) => {
    throw new Error(`${filePath} is not a zipped shapefile with g_id and g_name: ${cause.message}`);
  });
  assertDistrictsMatch(municipalities);
  await assertProjectionMatches(municipalities);
  return municipalities;
}
