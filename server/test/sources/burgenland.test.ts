import { describe, expect, test } from 'vitest';
import { START_TIME } from '../support/clock.js';
import { ALARM_TIME, burgenland } from './support/fixtures.js';

const { parseRow, parseRows } = burgenland;

test('a row maps to an incident', () => {
  expect(parseRow()).toEqual({
    sourceId: '6201',
    type: 'fire',
    typeCode: 'B2',
    typeText: 'B2 Brandeinsatz',
    isDrill: false,
    isDrillUncertain: false,
    municipality: 'Mönchhof',
    locationText: null,
    districtId: '107',
    lat: expect.closeTo(47.88, 1),
    lon: expect.closeTo(16.94, 1),
    locationPrecision: 'municipality',
    status: 'active',
    alarmTime: ALARM_TIME,
    endedAt: null,
    departments: [
      {
        id: 'b-moenchhof',
        name: 'Mönchhof',
        stateCode: 'B',
        municipality: 'Mönchhof',
        districtId: '107',
      },
    ],
  });
});

describe('lifecycle', () => {
  test.each([0, '0', null, undefined])('the end time %j means active', (end_time) => {
    expect(parseRow({ end_time })).toMatchObject({ status: 'active', endedAt: null });
  });

  test('a listed row with an end time is ended', () => {
    expect(parseRow({ end_time: START_TIME.getTime() / 1000 })).toMatchObject({
      status: 'ended',
      endedAt: START_TIME,
    });
  });

  test('an implausible end time ends the incident without being returned', () => {
    expect(parseRow({ end_time: 1 })).toMatchObject({ status: 'ended', endedAt: null });
  });

  test.each([0, null, START_TIME.getTime()])(
    'a row with the start time %j is skipped',
    (start_time) => {
      expect(parseRows([{}, { id: 6202, start_time }]).skippedRowCount).toBe(1);
    },
  );

  test.each([{ code: 'INFO' }, { info: true }, { info: 'true' }, { info: true, id: null }])(
    'a feed of only the notice %j is valid and empty',
    (fields) => {
      expect(parseRows([fields])).toMatchObject({ incidents: [], warnings: [] });
    },
  );

  test('a notice does not make a list of unusable rows an empty list', () => {
    expect(() => parseRows([{ info: true }, { start_time: null }])).toThrow('no usable row');
  });
});

describe('type', () => {
  test.each([
    ['BMA', 'fire', 'BMA Brandmeldeanlage'],
    ['BMA2', 'fire', 'BMA2 Brandmeldeanlage'],
    ['B4', 'fire', 'B4 Brandeinsatz'],
    ['T3', 'technical', 'T3 Technischer Einsatz'],
    ['G1', 'hazmat', 'G1 Gefährliche Stoffe'],
    ['T1A', 'technical', 'T1A Technischer Einsatz'],
    ['BX1', 'other', 'BX1'],
    ['', 'other', 'Einsatz'],
  ])('"%s" is %s with the label %s', (code, type, typeText) => {
    expect(parseRow({ code })).toMatchObject({ type, typeText });
  });

  test('an unknown code causes a warning', () => {
    expect(parseRows([{ code: 'BX1' }]).warnings).toEqual([
      'Row 1 has the unknown type code "BX1"',
    ]);
  });

  test('a drill keyword in the code marks a drill', () => {
    expect(parseRow({ code: 'B2 Übung' }).isDrill).toBe(true);
  });
});

test.each([
  ['Eisenstadt', 'E', '101', 'municipality'],
  ['Rust', 'E', '102', 'municipality'],
  ['Hornstein', 'E', '103', 'municipality'],
  ['Musterhof', 'E', null, 'none'],
  ['Musterhof', 'OP', '108', 'district'],
  ['Purbach', 'E', '103', 'municipality'],
  ['Siegendorf im Burgenland', 'E', '103', 'municipality'],
  ['Neudörfl an der Leitha', 'MA', '106', 'municipality'],
  ['Walbersdorf', 'MA', '106', 'district'],
  ['', 'GS', '104', 'district'],
  ['Pinkafeld', '', '109', 'municipality'],
  ['Musterhof', 'ZZ', null, 'none'],
])(
  '"%s" in the area "%s" has the district %s and the precision %s',
  (place_of_operation, district, districtId, locationPrecision) => {
    expect(parseRow({ place_of_operation, district })).toMatchObject({
      districtId,
      locationPrecision,
    });
  },
);

describe('departments', () => {
  test('the prefix is not part of the identity', () => {
    expect(
      parseRow({ fire_services: ['FW Halbturn', 'FF Halbturn', 'Halbturn'] }).departments,
    ).toMatchObject([{ id: 'b-halbturn', name: 'Halbturn' }]);
  });

  test.each([[[]], [null], [['', '-', 'FW', 'Feuerwehr']]])(
    'the list %j has no departments, whatever the count',
    (fire_services) => {
      expect(parseRow({ fire_services, num_fire_services: 1 }).departments).toEqual([]);
    },
  );

  test('a row with an oversized list is skipped', () => {
    expect(parseRows([{}, { id: 6202, fire_services: Array(1001).fill('Gols') }]).warnings).toEqual(
      ['Row 2 was skipped: `fire_services` exceeds 1000 entries'],
    );
  });

  test('an excessive total of departments is an error', () => {
    const fire_services = Array.from({ length: 1000 }, (_, index) => `Zug ${index}`);

    expect(() => parseRows(Array(101).fill({ fire_services }))).toThrow(
      'Response exceeds 100000 departments',
    );
  });

  test("a department does not inherit the incident's district", () => {
    expect(parseRow({ fire_services: ['Musterhof'] }).departments).toMatchObject([
      { districtId: null, municipality: null },
    ]);
  });
});
