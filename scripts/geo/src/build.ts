import { runCommand } from './command';
import { DISTRICT_NAMES } from './districts';
import { formatGazetteer } from './gazetteer';
import { loadGeoNamesInput } from './geonames/input';
import { loadOfficialInput } from './official/input';
import { buildOutlines } from './outlines';
import { formatArray, formatFeatureCollection, writeOutputFile } from './output';
import { selectTowns } from './towns';

await runCommand(async (shapefilePath) => {
  const input = await (shapefilePath === undefined
    ? loadGeoNamesInput()
    : loadOfficialInput(shapefilePath));
  const { districts, states } = await buildOutlines(input);
  const files = {
    'assets/geo/districts.json': formatFeatureCollection(districts),
    'assets/geo/states.json': formatFeatureCollection(states),
    'assets/geo/districtNames.json': JSON.stringify(DISTRICT_NAMES, null, 2),
    'assets/geo/towns.json': formatArray(selectTowns(input.settlements)),
    'assets/geo/origin.json': JSON.stringify(input.origin, null, 2),
    'server/data/gazetteer.json': formatGazetteer(input.settlements),
  };
  for (const [relativePath, text] of Object.entries(files))
    await writeOutputFile(relativePath, text);
});
