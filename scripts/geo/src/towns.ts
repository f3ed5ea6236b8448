import { groups, rollup, sort, sum } from 'd3-array';
import { getDistance, projectPosition, roundCoordinate } from './coordinates';
import { getDistrictId, isCoveredDistrict } from './districts';
import type { Settlement } from './input';

/** GeoNames counts a large city's quarters in the city's own row too. */
const LARGE_CITY_POPULATION = 100_000;
/** A town of this size is included however close it is to a larger one. */
const LARGE_TOWN_POPULATION = 12_000;
const MIN_POPULATION = 5_000;
/** Smaller towns fill a district up to this count. */
const MIN_TOWNS_PER_DISTRICT = 4;
const MIN_SPACING_KM = 8;

const NAME_QUALIFIER = / (an|am|a\.d\.|bei|im|in|ob) .+|-Niederösterreich/;

export interface Town {
  name: string;
  districtId: string;
  lon: number;
  lat: number;
}

type Candidate = Town & { population: number };

/** Returns the municipalities of the covered districts, most populous first. */
function listCandidates(settlements: Settlement[]): Candidate[] {
  const candidates = groups(settlements, (settlement) => settlement.municipalityCode).flatMap(
    ([code, members]) => {
      const districtId = getDistrictId(code);
      const municipality = members.find((member) => member.isMunicipality);
      if (!municipality || !isCoveredDistrict(districtId)) return [];
      const population =
        municipality.population >= LARGE_CITY_POPULATION
          ? municipality.population
          : sum(members, (member) => member.population);
      return { ...municipality, districtId, population };
    },
  );
  return sort(candidates, (candidate) => -candidate.population);
}

function isMainTown(candidate: Candidate, largerTowns: Town[]): boolean {
  const districtTownCount = largerTowns.filter(
    (town) => town.districtId === candidate.districtId,
  ).length;
  if (districtTownCount === 0 || candidate.population >= LARGE_TOWN_POPULATION) return true;
  if (districtTownCount >= MIN_TOWNS_PER_DISTRICT && candidate.population < MIN_POPULATION)
    return false;
  const point = projectPosition([candidate.lon, candidate.lat]);
  return largerTowns.every(
    ({ lon, lat }) => getDistance(point, projectPosition([lon, lat])) >= MIN_SPACING_KM,
  );
}

function getShortName(town: Town): string {
  return town.name.replace(NAME_QUALIFIER, '');
}

/** Selects map labels, largest first. A name keeps its qualifier only if it needs it to be unique. */
export function selectTowns(settlements: Settlement[]): Town[] {
  const towns: Town[] = [];
  for (const candidate of listCandidates(settlements)) {
    if (isMainTown(candidate, towns)) towns.push(candidate);
  }
  const shortNameCounts = rollup(towns, (namesakes) => namesakes.length, getShortName);
  return towns.map((town) => ({
    name: shortNameCounts.get(getShortName(town)) === 1 ? getShortName(town) : town.name,
    districtId: town.districtId,
    lon: roundCoordinate(town.lon),
    lat: roundCoordinate(town.lat),
  }));
}
