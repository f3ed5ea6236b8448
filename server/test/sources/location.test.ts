import { expect, test } from 'vitest';
import { resolveLocation } from '../../src/sources/shared/location.js';
import { classifyLocationName } from '../../src/sources/shared/locationName.js';

test.each([
  ['letter case', 'MöDLING', 'Mödling'],
  ['ss for ß', 'Gross Enzersdorf', 'Groß-Enzersdorf'],
  ['Sankt for St.', 'Sankt Valentin', 'St. Valentin'],
  ['"a.d." written out', 'Hainburg an der Donau', 'Hainburg a.d. Donau'],
  ['"an der" abbreviated', 'Bruck a. d. Leitha', 'Bruck an der Leitha'],
  ['a slash', 'WAIDHOFEN/THAYA', 'Waidhofen an der Thaya'],
  ['an omitted dative ending', 'Leopoldsdorf im Marchfeld', 'Leopoldsdorf im Marchfelde'],
  ['a short form', 'Tulln', 'Tulln an der Donau'],
  ['a part of a double name', 'Zwettl', 'Zwettl-Niederösterreich'],
  ['a village', 'Kritzendorf', 'Klosterneuburg'],
])('a name with %s resolves to the official name', (_variation, name, municipality) => {
  expect(resolveLocation(name, 'NO', [])).toMatchObject({
    municipality,
    locationPrecision: 'municipality',
  });
});

test.each([
  ['NO', '318'],
  ['V', '802'],
])('"Warth" in %s resolves within that state', (stateCode, districtId) => {
  expect(resolveLocation('Warth', stateCode, []).districtId).toBe(districtId);
});

test('a municipality of another state does not resolve', () => {
  expect(resolveLocation('Enns', 'NO', ['305', '303'])).toMatchObject({
    municipality: 'Enns',
    lat: null,
    locationPrecision: 'none',
  });
});

test('an ambiguous short form gets no marker', () => {
  expect(resolveLocation('Waidhofen', 'NO', []).lat).toBeNull();
});

test('the zone disambiguates a short form', () => {
  expect(resolveLocation('Waidhofen', 'NO', ['322']).municipality).toBe('Waidhofen an der Thaya');
});

test('a village outside the zone gets no marker', () => {
  expect(resolveLocation('Kritzendorf', 'NO', ['309'])).toMatchObject({
    districtId: '309',
    lat: null,
  });
});

test.each(['Matzen-Raggendorf', 'Hohenau an der March'])(
  '"%s" resolves through a part of its name within the zone',
  (name) => {
    expect(resolveLocation(name, 'NO', ['308'])).toMatchObject({
      municipality: name,
      locationPrecision: 'municipality',
    });
  },
);

test.each([
  ['a part of the name without a zone', 'Tulln-Musterau', []],
  ['another qualifier', 'Tulln am Musterbach', ['321']],
  ['the suffix "-Land"', 'Tulln-Land', ['321']],
  ['the prefix "Klein-"', 'Klein-Tulln', ['321']],
])('%s does not resolve to the town', (_kind, name, zoneDistrictIds) => {
  expect(resolveLocation(name, 'NO', zoneDistrictIds).lat).toBeNull();
});

test.each(['FR Linz', 'A2 Südautobahn', 'S5', 'B 17', 'Bezirk Perg', 'NIEDERÖSTERREICH'])(
  '"%s" is a location text',
  (name) => {
    expect(classifyLocationName(name)).toEqual({ municipality: null, locationText: name });
  },
);

test.each(['.', '-', 'None', 'Mustergasse 7', 'Musterstraße', 'Musterweg 3a'])(
  'the placeholder or address "%s" is discarded',
  (name) => {
    expect(classifyLocationName(name)).toEqual({ municipality: null, locationText: null });
  },
);

test.each(['Musterdorf 12a', 'Musterdorf Nr. 4/2', '3999 Musterdorf'])(
  'the number in "%s" is discarded',
  (name) => {
    expect(classifyLocationName(name).municipality).toBe('Musterdorf');
  },
);
