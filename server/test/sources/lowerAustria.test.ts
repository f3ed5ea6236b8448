import { describe, expect, test } from 'vitest';
import { getTimeAtMinute } from '../support/clock.js';
import { ALARM_TIME, lowerAustria } from './support/fixtures.js';
import { replayPolls } from './support/replayPolls.js';

const { parseRow, parseRows } = lowerAustria;

test('a row maps to an active incident whose departments are still unknown', () => {
  expect(parseRow()).toMatchObject({
    sourceId: '510',
    type: 'fire',
    typeCode: 'B2',
    typeText: 'Schuppenbrand',
    isDrill: false,
    municipality: 'Eggenburg',
    districtId: '311',
    lat: expect.closeTo(48.64, 1),
    lon: expect.closeTo(15.82, 1),
    locationPrecision: 'municipality',
    status: 'active',
    alarmTime: ALARM_TIME,
    departments: null,
  });
});

describe('identity and lifecycle', () => {
  test('the detail token is the id of a row without a number', () => {
    expect(parseRow({ n: '' }).sourceId).toBe('dG9rZW4=');
  });

  test('rows with equal content and different numbers are different incidents', () => {
    expect(parseRows([{ n: 'KS 1' }, { n: 'KS 2' }]).incidents).toHaveLength(2);
  });

  test('a changed code updates the incident', () => {
    expect(replayPolls(lowerAustria, { 0: [{ a: 'B1' }], 1: [{ a: 'B3' }] })).toMatchObject([
      { typeCode: 'B3' },
    ]);
  });

  test('an incident stays active while the list is empty for four minutes', () => {
    expect(replayPolls(lowerAustria, { 0: [{}], 1: [], 5: [] })).toMatchObject([
      { status: 'active' },
    ]);
  });

  test('an incident that is absent for ten minutes ends at its last listing', () => {
    expect(
      replayPolls(lowerAustria, { 0: [{}], 1: [], 4: [], 7: [], 10: [], 11: [] }),
    ).toMatchObject([{ status: 'ended', endedAt: getTimeAtMinute(0) }]);
  });
});

describe('alarm time', () => {
  test('a winter time after midnight lies on the previous UTC day', () => {
    expect(parseRow({ d: '03.02.2026', t: '00:20:00' }).alarmTime.instant).toEqual(
      new Date('2026-02-02T23:20:00Z'),
    );
  });

  test.each(['', '30.02.2026', '01.01.1970', '12.05.2099'])(
    'a row with the date "%s" is skipped',
    (d) => {
      expect(parseRows([{}, { n: '511', d }]).skippedRowCount).toBe(1);
    },
  );
});

describe('type', () => {
  test.each([
    ['B3', 'Wohnungsbrand mit Menschenrettung', 'fire'],
    ['B0', 'Brandsicherheitswache', 'other'],
    ['T1', 'Fahrzeugbergung', 'technical'],
    ['T2', 'Menschenrettung aus Schacht', 'rescue'],
    ['T1', 'Tierrettung', 'rescue'],
    ['T1', 'Personensuche', 'rescue'],
    ['T2', 'Person in Notlage', 'rescue'],
    ['T2', 'Unfall mit eingekl. Lenker', 'rescue'],
    ['T 1', 'Fahrzeugbergung', 'technical'],
    ['S1', 'Dieselspur', 'hazmat'],
    ['SOF1', 'Unterstützung Bergrettung', 'other'],
    ['SD0', 'Tauchdienst', 'other'],
    ['X1', 'Brand', 'other'],
    ['', 'Brand', 'other'],
  ])('%s "%s" is %s', (a, m, type) => {
    expect(parseRow({ a, m }).type).toBe(type);
  });

  test.each([
    ['U2', 'Abschnitt', true],
    ['D1', 'Testeinsatz', true],
    ['D2', 'Morgen-Check der Zentrale', true],
    ['D1', 'Dienstfahrt', false],
    ['Z1', 'Sirenenprobe', true],
    ['Z1', 'Zivilschutz Alarm', false],
  ])('isDrill of %s "%s" is %s', (a, m, isDrill) => {
    expect(parseRow({ a, m }).isDrill).toBe(isDrill);
  });

  test.each(['DEMOVIERTEL', 'Demogemeinde', 'Sirenenstadt'])(
    'a fire in %s is a drill without a municipality',
    (o) => {
      expect(parseRow({ o })).toMatchObject({
        type: 'fire',
        isDrill: true,
        municipality: null,
        locationText: o,
      });
    },
  );

  test('the code is the text of a row without a description', () => {
    expect(parseRow({ m: '' }).typeText).toBe('B2');
  });

  test('a row without code and description has neither', () => {
    expect(parseRow({ a: '', m: null })).toMatchObject({ typeCode: null, typeText: null });
  });
});

describe('location', () => {
  test('a motorway direction has the district of its zone and no marker', () => {
    expect(parseRow({ o: 'FR Stockerau', b: '02' })).toMatchObject({
      municipality: null,
      locationText: 'FR Stockerau',
      districtId: '306',
      lat: null,
      locationPrecision: 'district',
    });
  });

  test('a statutory city has its own district', () => {
    expect(parseRow({ o: 'ST. PöLTEN', b: '17' })).toMatchObject({
      municipality: 'St. Pölten',
      districtId: '302',
    });
  });

  test('a village in the zone resolves to its municipality', () => {
    expect(parseRow({ o: 'Kritzendorf', b: '19' })).toMatchObject({
      municipality: 'Klosterneuburg',
      locationPrecision: 'municipality',
    });
  });

  test.each(['05', ''])('a village of zone 19 gets no marker in zone "%s"', (b) => {
    expect(parseRow({ o: 'Kritzendorf', b })).toMatchObject({
      municipality: 'Kritzendorf',
      lat: null,
    });
  });

  test.each([
    ['Höhenberg', '05', '309'],
    ['Loosdorf', '13', '316'],
    ['Mistelbach', '05', '309'],
  ])('the village %s in zone %s is not the municipality elsewhere', (o, b, districtId) => {
    expect(parseRow({ o, b })).toMatchObject({ municipality: o, districtId, lat: null });
  });

  test('a municipality with a namesake elsewhere resolves in its own zone', () => {
    expect(parseRow({ o: 'Loosdorf', b: '12' }).locationPrecision).toBe('municipality');
  });

  test("a municipality's district overrides the zone", () => {
    expect(parseRow({ o: 'Eggenburg', b: '07' }).districtId).toBe('311');
  });

  test.each([
    ['22', '325'],
    ['061', '321'],
    ['062', '319'],
    ['063', '307'],
    ['01', null],
    ['10', null],
    ['17', null],
    ['21', null],
    ['06', null],
    ['', null],
  ])('an unknown village in zone "%s" has the district %s', (b, districtId) => {
    expect(parseRow({ o: 'Musterweiler', b })).toMatchObject({
      municipality: 'Musterweiler',
      districtId,
      lat: null,
    });
  });

  test('the location supplement is not returned', () => {
    expect(JSON.stringify(parseRow({ o2: 'Familie Muster' }))).not.toContain('Muster');
  });
});
