import { readdirSync, readFileSync, statSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

type Position = [lon: number, lat: number];

interface Outline {
  properties: { id: string; stateCode: string; code: string; labelPoint: Position };
  geometry: { coordinates: Position[][][] };
}

interface Settlement {
  name: string;
  districtId: string;
  municipalityCode: string;
  isMunicipality: boolean;
  lat: number;
  lon: number;
}

const assetDirectory = new URL('../../../assets/geo/', import.meta.url);
const readJson = (path: string) => JSON.parse(readFileSync(new URL(path, assetDirectory), 'utf8'));

const districts: Outline[] = readJson('districts.json').features;
const states: Outline[] = readJson('states.json').features;
const districtNames: Record<string, string> = readJson('districtNames.json');
const towns: Settlement[] = readJson('towns.json');
const gazetteer = readJson('../../server/data/gazetteer.json');
const settlements: Settlement[] = gazetteer.settlements;
const districtIds = districts.map((district) => district.properties.id);

function listEdges(rings: Position[][]) {
  return rings.flatMap((ring) => ring.slice(1).map((to, index) => [ring[index], to]));
}

function containsPoint(rings: Position[][], [x, y]: Position) {
  const crossings = listEdges(rings).filter(
    ([[x1, y1], [x2, y2]]) => y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1),
  );
  return crossings.length % 2 === 1;
}

/** Returns the edges that only one of `outlines` has: the boundary of their union. */
function findUnsharedEdges(outlines: Outline[]) {
  const edges = new Set<string>();
  for (const edge of listEdges(outlines.flatMap(({ geometry }) => geometry.coordinates.flat()))) {
    const key = edge.map(String).sort().join(' ');
    if (!edges.delete(key)) edges.add(key);
  }
  return edges;
}

function getOutline(key: string) {
  return [...districts, ...states].find(
    ({ properties }) => (properties.id ?? properties.code) === key,
  )!;
}

describe('outlines', () => {
  test('has 77 districts', () => {
    expect(new Set(districtIds).size).toBe(77);
  });

  test('has all nine states', () => {
    expect(states.map((state) => state.properties.code).join(' ')).toBe('B K NO OO S ST T V W');
  });

  test('has a name for every district', () => {
    expect(Object.keys(districtNames)).toEqual(districtIds);
  });

  test('has no district name twice', () => {
    expect(new Set(Object.values(districtNames)).size).toBe(districtIds.length);
  });

  test.each(['NO', 'OO', 'ST', 'T', 'V', 'B'])(
    'fills state %s with districts, without a gap',
    (code) => {
      const stateDistricts = districts.filter((district) => district.properties.stateCode === code);
      expect(findUnsharedEdges(stateDistricts)).toEqual(findUnsharedEdges([getOutline(code)]));
    },
  );

  test.each([
    ['103', '101'],
    ['319', '302'],
    ['418', '403'],
    ['606', '601'],
    ['703', '701'],
    ['NO', 'W'],
  ])('has a hole in %s for the enclosed city %s', (outerKey, cityKey) => {
    const holes = getOutline(outerKey).geometry.coordinates.flatMap((rings) => rings.slice(1));
    expect(containsPoint(holes, getOutline(cityKey).properties.labelPoint)).toBe(true);
  });

  test('splits only the districts that officially have two parts', () => {
    const splitDistricts = districts.filter(({ geometry }) => geometry.coordinates.length > 1);
    const splitIds = splitDistricts.map((district) => district.properties.id);
    expect(splitIds.filter((id) => !['305', '323', '708'].includes(id))).toEqual([]);
  });

  test('has every label point inside its outline', () => {
    const mislabelled = [...districts, ...states].filter(
      ({ geometry, properties }) =>
        !containsPoint(geometry.coordinates.flat(), properties.labelPoint),
    );
    expect(mislabelled).toEqual([]);
  });

  test('stays under 150 KB together with the other assets', () => {
    const sizes = readdirSync(assetDirectory).map(
      (name) => statSync(new URL(name, assetDirectory)).size,
    );
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(150_000);
  });
});

describe('towns', () => {
  test('has a town in every district', () => {
    expect(new Set(towns.map((town) => town.districtId))).toEqual(new Set(districtIds));
  });

  test('has no name twice', () => {
    expect(new Set(towns.map((town) => town.name)).size).toBe(towns.length);
  });
});

describe('gazetteer', () => {
  test('lists the same districts as the app', () => {
    expect(gazetteer.districts).toEqual(
      districts.map(({ properties: { id, stateCode } }) => ({
        id,
        stateCode,
        name: districtNames[id],
      })),
    );
  });

  test('has entries in every district and in no other', () => {
    expect(new Set(settlements.map((entry) => entry.districtId))).toEqual(new Set(districtIds));
  });

  test('has over 98% of its entries inside the simplified outline of their district', () => {
    const insideEntries = settlements.filter(({ districtId, lon, lat }) =>
      containsPoint(getOutline(districtId).geometry.coordinates.flat(), [lon, lat]),
    );
    expect(insideEntries.length / settlements.length).toBeGreaterThan(0.98);
  });

  test('marks exactly one entry of each code as the municipality', () => {
    const codes = settlements
      .filter((entry) => entry.isMunicipality)
      .map((entry) => entry.municipalityCode);
    expect(codes).toEqual([...new Set(settlements.map((entry) => entry.municipalityCode))]);
  });

  test.each([
    ['St. Pölten', '30201', true],
    ['Tulln an der Donau', '32135', true],
    ['Wieselburg', '32016', true],
    ['Gmunden', '40705', true],
    ['Matzen-Raggendorf', '30838', true],
    ['Bildein', '10426', true],
    ['Tauplitz', '61255', false],
    ['Pradl', '70101', false],
  ])(
    'has %s in municipality %s with isMunicipality %s',
    (name, municipalityCode, isMunicipality) => {
      expect(settlements.filter((entry) => entry.name === name)).toMatchObject([
        { municipalityCode, isMunicipality },
      ]);
    },
  );
});
