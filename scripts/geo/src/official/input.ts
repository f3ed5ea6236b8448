import { greatest, group } from 'd3-array';
import { GEONAMES_CREDIT, STATISTIK_AUSTRIA_CREDIT } from '../credits';
import { getDistrictId } from '../districts';
import { readGeoNamesRows } from '../geonames/rows';
import { buildSettlements } from '../geonames/settlements';
import type { Input, Settlement } from '../input';
import { markMunicipality } from '../municipality';
import { findInnerPoint, joinContainingPolygon } from '../polygons';
import { readMunicipalityShapefile, type MunicipalityLayer } from './shapefile';

/** Gives each settlement whose code no longer exists that of the municipality which contains it. */
async function replaceOutdatedCodes(
  settlements: Settlement[],
  municipalities: MunicipalityLayer,
): Promise<Settlement[]> {
  const currentCodes = new Set(municipalities.features.map(({ properties }) => properties.code));
  const located = await joinContainingPolygon(settlements, municipalities, 'code');
  return located.flatMap(({ code, ...settlement }) => {
    if (currentCodes.has(settlement.municipalityCode)) return settlement;
    return code ? { ...settlement, municipalityCode: code, isMunicipality: false } : [];
  });
}

function addMunicipalities(
  settlements: Settlement[],
  municipalities: MunicipalityLayer,
): Settlement[] {
  const settlementsByCode = group(settlements, (settlement) => settlement.municipalityCode);
  return municipalities.features.flatMap(({ geometry, properties: { code, name } }) => {
    const members = settlementsByCode.get(code) ?? [];
    // In the mountains, a settlement is a better center than the middle of the area.
    const center =
      members.find((member) => member.isMunicipality) ??
      greatest(members, (member) => member.population);
    const [lon, lat] = center ? [center.lon, center.lat] : findInnerPoint(geometry);
    return markMunicipality(members, { code, name, lat, lon });
  });
}

export async function loadOfficialInput(shapefilePath: string): Promise<Input> {
  const municipalities = await readMunicipalityShapefile(shapefilePath);
  const settlements = await replaceOutdatedCodes(
    buildSettlements(readGeoNamesRows()),
    municipalities,
  );
  const features = municipalities.features.map((feature) => ({
    ...feature,
    properties: { districtId: getDistrictId(feature.properties.code) },
  }));
  return {
    areas: { type: 'FeatureCollection', features },
    simplifyIntervalMeters: 1100,
    settlements: addMunicipalities(settlements, municipalities),
    origin: { isApproximate: false, credits: [STATISTIK_AUSTRIA_CREDIT, GEONAMES_CREDIT] },
  };
}
