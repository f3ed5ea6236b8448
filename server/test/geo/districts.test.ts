import { expect, test } from 'vitest';
import { getDistrictIds, getDistrictName } from '../../src/geo/districts.js';
import { AREA_DISTRICT_IDS as BURGENLAND_AREAS } from '../../src/sources/burgenland/districts.js';
import { ZONES } from '../../src/sources/lowerAustria/zones.js';
import { AREA_DISTRICT_IDS as STYRIA_AREAS } from '../../src/sources/styria/districts.js';
import { DISTRICT_IDS as UPPER_AUSTRIA_DISTRICT_IDS } from '../../src/sources/upperAustria/districts.js';

test.each([
  ['NO', ZONES.flatMap((zone) => zone.districtIds)],
  ['OO', UPPER_AUSTRIA_DISTRICT_IDS],
  ['ST', [...STYRIA_AREAS.values()]],
  ['B', [...BURGENLAND_AREAS.values()].flat()],
])("the area codes of %s cover exactly the state's districts", (stateCode, districtIds) => {
  expect(new Set(districtIds)).toEqual(new Set(getDistrictIds(stateCode)));
});

test.each([
  ['306', 'Baden'],
  ['900', null],
])('the name of the district %s is %s', (districtId, name) => {
  expect(getDistrictName(districtId)).toBe(name);
});

test.each(ZONES)(
  'the neighbors of zone $code list it as their neighbor',
  ({ code, neighborCodes }) => {
    const neighbors = ZONES.filter((zone) => zone.neighborCodes.includes(code));

    expect(neighbors.map((zone) => zone.code)).toEqual(neighborCodes);
  },
);
