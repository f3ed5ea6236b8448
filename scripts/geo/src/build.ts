import { formatGazetteer } from './gazetteer';
import { readGeoNamesRows } from './geonames/rows';
import { buildSettlements } from './geonames/settlements';
import { writeOutputFile } from './output';

await writeOutputFile(
  'server/data/gazetteer.json',
  formatGazetteer(buildSettlements(readGeoNamesRows())),
);
