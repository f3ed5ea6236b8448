import { describe, expect, test } from 'vitest';
import { getDistrictIds } from '../../src/geo/districts.js';
import { GAZETTEER } from '../../src/geo/gazetteer.js';
import { resolveLocation } from '../../src/sources/common/location.js';
import { STATE_CODES } from '../../src/states/states.js';

describe('a whole name', () => {
  test.each(STATE_CODES)('of every municipality of %s resolves to its center', (stateCode) => {
    const districtIds = getDistrictIds(stateCode);
    const municipalities = GAZETTEER.settlements.filter(
      ({ isMunicipality, districtId }) => isMunicipality && districtIds.includes(districtId),
    );

    expect(
      municipalities.map(({ name }) => resolveLocation(name.toUpperCase(), stateCode, [])),
    ).toMatchObject(municipalities.map(({ name, lat, lon }) => ({ municipality: name, lat, lon })));
  });

  test.each([
    ['mixed letter case', 'GäNSERNDORF', 'Gänserndorf'],
    ['ss for ß', 'Gross Enzersdorf', 'Groß-Enzersdorf'],
    ['Sankt for St.', 'Sankt Valentin', 'St. Valentin'],
    ['"a.d." written out', 'Hainburg an der Donau', 'Hainburg a.d. Donau'],
    ['"an der" abbreviated', 'Bruck a. d. Leitha', 'Bruck an der Leitha'],
    ['"ob der" abbreviated', 'Nußdorf o.d. Traisen', 'Nußdorf ob der Traisen'],
    ['an abbreviated word', 'Wr. Neustadt', 'Wiener Neustadt'],
    ['a slash', 'WAIDHOFEN/THAYA', 'Waidhofen an der Thaya'],
    ['no spaces', 'LaaanderThaya', 'Laa an der Thaya'],
    ['an omitted dative ending', 'Leopoldsdorf im Marchfeld', 'Leopoldsdorf im Marchfelde'],
  ])('with %s resolves to the official name', (_variation, name, municipality) => {
    expect(resolveLocation(name, 'NO', [])).toMatchObject({
      municipality,
      locationPrecision: 'municipality',
    });
  });

  test.each([
    ['NO', '318'],
    ['V', '802'],
  ])('that two states share resolves within %s', (stateCode, districtId) => {
    expect(resolveLocation('Warth', stateCode, []).districtId).toBe(districtId);
  });

  test.each(['Enns', 'Haag am Hausruck'])('from another state, "%s", gets no marker', (name) => {
    expect(resolveLocation(name, 'NO', ['305', '303'])).toMatchObject({
      municipality: name,
      locationPrecision: 'none',
    });
  });

  test('from outside the area is ambiguous if the area has a namesake', () => {
    expect(resolveLocation('Kirchschlag', 'NO', ['323'])).toMatchObject({
      districtId: '323',
      lat: null,
    });
  });
});

describe('a name that is not whole', () => {
  test.each([
    ['a short form', 'Waidhofen', '322', 'Waidhofen an der Thaya'],
    ['a part of a double name', 'Raggendorf', '308', 'Matzen-Raggendorf'],
    ['an appended quarter', 'Tulln-Musterau', '321', 'Tulln an der Donau'],
    ['an omitted "Bad"', 'Vöslau', '306', 'Bad Vöslau'],
    ['a customary qualifier', 'Baden bei Wien', '306', 'Baden'],
    ['an abbreviated qualifier', 'St. Georgen a. Y.', '305', 'St. Georgen am Ybbsfelde'],
  ])('resolves within its area: %s', (_kind, name, districtId, municipality) => {
    expect(resolveLocation(name, 'NO', [districtId])).toMatchObject({
      municipality,
      locationPrecision: 'municipality',
    });
  });

  test.each([
    ['Tulln', 'Tulln an der Donau'],
    ['Zwettl', 'Zwettl-Niederösterreich'],
    ['Krems', 'Krems an der Donau'],
  ])('needs no area if a district bears it: %s', (name, municipality) => {
    expect(resolveLocation(name, 'NO', []).municipality).toBe(municipality);
  });

  test.each([
    ['a short form without an area', 'Marbach', []],
    ['a short form that two districts bear', 'Waidhofen', []],
    ['a short form that repeats within the area', 'St. Georgen', ['305']],
    ['an appended quarter without an area', 'Tulln-Musterau', []],
    ['another qualifier', 'Tulln am Musterbach', ['321']],
    ['a qualifier after the name of a village', 'Zell am See', ['305', '303']],
    ['the suffix "-Land"', 'Tulln-Land', ['321']],
    ['the prefix "Klein-"', 'Klein-Tulln', ['321']],
  ])('gets no marker: %s', (_kind, name, areaDistrictIds) => {
    expect(resolveLocation(name, 'NO', areaDistrictIds, { resolvesVillages: true }).lat).toBeNull();
  });
});
