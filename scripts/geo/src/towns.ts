import { groups, min, rollup, sort, sum } from 'd3-array';
import { getDistance, projectPosition, roundCoordinate } from './coordinates';
import { DISTRICT_NAMES, getDistrictId, isCoveredDistrict } from './districts';
import type { Settlement } from './input';

/** GeoNames counts a large city's quarters in the city's own row too. */
const LARGE_CITY_POPULATION = 100_000;
/** The smaller a town, the farther it must be from the selected towns of its district. */
const SPACING_RULES = [
  { minPopulation: 12_000, minDistanceKm: 0 },
  { minPopulation: 8_000, minDistanceKm: 5 },
  { minPopulation: 2_500, minDistanceKm: 9 },
  { minPopulation: 800, minDistanceKm: 14 },
];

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

function isMainTown(candidate: Candidate, selectedTowns: Town[]): boolean {
  const districtTowns = selectedTowns.filter((town) => town.districtId === candidate.districtId);
  const point = projectPosition([candidate.lon, candidate.lat]);
  const distanceKm =
    min(districtTowns, ({ lon, lat }) => getDistance(point, projectPosition([lon, lat]))) ??
    Infinity;
  return SPACING_RULES.some(
    (rule) => candidate.population >= rule.minPopulation && distanceKm >= rule.minDistanceKm,
  );
}

function isDistrictNamesake(town: Town): boolean {
  const districtName = DISTRICT_NAMES[town.districtId];
  return districtName === town.name || districtName === getShortName(town);
}

function getShortName(town: Town): string {
  return town.name.replace(NAME_QUALIFIER, '');
}

/** Selects map labels, largest first. A name keeps its qualifier only if it needs it to be unique. */
export function selectTowns(settlements: Settlement[]): Town[] {
  const candidates = listCandidates(settlements);
  const towns = candidates.filter(isDistrictNamesake);
  for (const candidate of candidates) {
    if (!towns.includes(candidate) && isMainTown(candidate, towns)) towns.push(candidate);
  }
  towns.sort((first, second) => second.population - first.population);
  const shortNameCounts = rollup(towns, (namesakes) => namesakes.length, getShortName);
  return towns.map((town) => ({
    name: shortNameCounts.get(getShortName(town)) === 1 ? getShortName(town) : town.name,
    districtId: town.districtId,
    lon: roundCoordinate(town.lon),
    lat: roundCoordinate(town.lat),
  }));
}
