import { groups, sum } from 'd3-array';
import { runCommand } from './command';
import { DISTRICT_NAMES, getStateCode } from './districts';
import type { PolygonLayer, Settlement } from './input';
import { runMapshaper } from './mapshaper';
import { readMunicipalityShapefile, type MunicipalityLayer } from './official/shapefile';
import { readOutputFile } from './output';
import { joinContainingPolygon } from './polygons';

type DistrictLayer = PolygonLayer<{ id: string }>;
type GazetteerEntry = Omit<Settlement, 'population'> & { districtId: string };

/** A polygon of the overlay of the drawn districts and the official municipalities. */
interface OverlayPart {
  id: string | null;
  officialId: string | null;
  area: number;
}

function formatShare(part: number, total: number): string {
  return `${((100 * part) / total).toFixed(1)}%`;
}

function measureOverlap(
  parts: OverlayPart[],
  districtIds: (string | null)[],
): Record<'recall' | 'precision', string> {
  const sumArea = (predicate: (part: OverlayPart) => boolean): number =>
    sum(parts.filter(predicate), (part) => part.area);
  const sharedArea = sumArea(({ id, officialId }) => id === officialId && districtIds.includes(id));
  return {
    recall: formatShare(
      sharedArea,
      sumArea(({ officialId }) => districtIds.includes(officialId)),
    ),
    precision: formatShare(
      sharedArea,
      sumArea(({ id }) => districtIds.includes(id)),
    ),
  };
}

async function printOutlineAccuracy(
  districts: DistrictLayer,
  municipalities: MunicipalityLayer,
): Promise<void> {
  const parts = await runMapshaper<OverlayPart[]>(
    [
      '-i districts.json municipalities.json combine-files',
      '-union',
      '-each "officialId = code && code.slice(0, 3), area = this.area"',
      '-o output.json format=json',
    ],
    { 'districts.json': districts, 'municipalities.json': municipalities },
  );
  const ids = Object.keys(DISTRICT_NAMES);
  const regions: [label: string, districtIds: string[]][] = [
    ['Six states', ids],
    ...groups(ids, getStateCode),
    ...groups(ids, (id) => `${id} ${DISTRICT_NAMES[id]}`),
  ];
  console.table(
    Object.fromEntries(
      regions.map(([label, districtIds]) => [label, measureOverlap(parts, districtIds)]),
    ),
  );
}

async function printGazetteerAccuracy(
  districts: DistrictLayer,
  municipalities: MunicipalityLayer,
): Promise<void> {
  const { settlements } = await readOutputFile<{ settlements: GazetteerEntry[] }>(
    'server/data/gazetteer.json',
  );
  const entries = await joinContainingPolygon(
    await joinContainingPolygon(settlements, municipalities, 'code'),
    districts,
    'id',
  );
  const officialNames = new Map(
    municipalities.features.map(({ properties }) => [properties.code, properties.name]),
  );
  const countEntries = (predicate: (entry: (typeof entries)[number]) => boolean): number =>
    entries.filter(predicate).length;
  const hasOfficialName = (entry: GazetteerEntry): boolean =>
    entry.name === officialNames.get(entry.municipalityCode);
  console.table({
    Entries: entries.length,
    'Municipality codes': new Set(entries.map((entry) => entry.municipalityCode)).size,
    'Marked as municipality': countEntries((entry) => entry.isMunicipality),
    'Marked, name not official': countEntries(
      (entry) => entry.isMunicipality && !hasOfficialName(entry),
    ),
    'Not marked, name official': countEntries(
      (entry) => !entry.isMunicipality && hasOfficialName(entry),
    ),
    'Unknown municipality code': countEntries(
      (entry) => !officialNames.has(entry.municipalityCode),
    ),
    'Outside its official municipality': countEntries(
      (entry) => entry.code !== entry.municipalityCode,
    ),
    'Outside its official district': countEntries(
      (entry) => !entry.code?.startsWith(entry.districtId),
    ),
    'Outside its drawn district': countEntries((entry) => entry.id !== entry.districtId),
  });
}

await runCommand(async (shapefilePath) => {
  if (shapefilePath === undefined) throw new Error('--municipalities FILE is required');
  const municipalities = await readMunicipalityShapefile(shapefilePath);
  const districts = await readOutputFile<DistrictLayer>('assets/geo/districts.json');
  await printOutlineAccuracy(districts, municipalities);
  await printGazetteerAccuracy(districts, municipalities);
});
