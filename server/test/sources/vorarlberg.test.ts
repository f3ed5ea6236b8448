import { expect, test } from 'vitest';
import { ALARM_TIME, vorarlberg } from './support/fixtures.js';

const { parseRow, parseRows } = vorarlberg;

test('a feature maps to an incident', () => {
  expect(parseRow()).toEqual({
    sourceId: '41',
    type: 'fire',
    typeCode: 'F3',
    typeText: 'Küchenbrand',
    isDrill: false,
    isDrillUncertain: false,
    municipality: 'Götzis',
    locationText: null,
    districtId: '804',
    lat: expect.closeTo(47.33, 1),
    lon: expect.closeTo(9.64, 1),
    locationPrecision: 'municipality',
    status: 'active',
    alarmTime: ALARM_TIME,
    endedAt: null,
    departments: [
      {
        id: 'v-goetzis',
        name: 'Götzis',
        stateCode: 'V',
        municipality: 'Götzis',
        districtId: '804',
      },
    ],
  });
});

test('`updatedAt` is the source timestamp', () => {
  expect(parseRows([]).sourceUpdatedAt).toEqual(new Date('2026-05-12T11:59:30Z'));
});

test('`endedAt` ends the incident', () => {
  expect(parseRow({ endedAt: '2026-05-12T11:55:00Z' })).toMatchObject({
    status: 'ended',
    endedAt: new Date('2026-05-12T11:55:00Z'),
  });
});

test('a feature whose alarm time has no offset is skipped', () => {
  expect(parseRows([{}, { id: '42', alarmAt: '2026-05-12T13:45:00' }]).skippedRowCount).toBe(1);
});

test.each([
  ['f1', 'fire'],
  ['F14', 'fire'],
  ['f10', 'other'],
  ['t21', 'technical'],
  ['t3', 'rescue'],
  ['t7', 'hazmat'],
  ['r2 t3', 'rescue'],
  ['r2', 'other'],
])('the code "%s" is %s', (code, type) => {
  expect(parseRow({ code })).toMatchObject({ type, isDrill: false });
});

test.each([{ code: 'f30' }, { isDrill: true }, { description: 'Kreisübung' }])(
  '%j is a drill',
  (fields) => {
    expect(parseRow(fields).isDrill).toBe(true);
  },
);

test.each([
  [undefined, 'municipality'],
  [true, 'exact'],
])(
  'a point with `isLocationExact` %s has the precision %s',
  (isLocationExact, locationPrecision) => {
    expect(parseRow({ coordinates: [9.641, 47.335], isLocationExact })).toMatchObject({
      lat: 47.335,
      lon: 9.641,
      locationPrecision,
    });
  },
);

test("a municipality's center is never exact", () => {
  expect(parseRow({ isLocationExact: true }).locationPrecision).toBe('municipality');
});

test.each([
  ['801', '801'],
  ['701', null],
])('the `districtId` %s alone gives the district %s', (districtId, expected) => {
  expect(parseRow({ municipality: null, districtId })).toMatchObject({
    districtId: expected,
    lat: null,
  });
});
