import { readFile } from 'node:fs/promises';
import { DISTRICT_NAMES, getDistrictId, getStateCode, isCoveredDistrict } from '../districts';
import type { PolygonLayer } from '../input';
import { runMapshaper } from '../mapshaper';

/** MGI / Austria Lambert (EPSG:31287), with the datum shift that a .prj file omits. */
const SHAPEFILE_CRS = 'EPSG:31287';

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

/** Reads Statistik Austria's zipped municipality shapefile and reprojects it to WGS 84. */
export async function readMunicipalityShapefile(filePath: string): Promise<MunicipalityLayer> {
  const municipalities = await runMapshaper<MunicipalityLayer>(
    [
      '-i municipalities.zip',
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
  return municipalities;
}
