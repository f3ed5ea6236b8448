import { describe, expect, test } from 'vitest';
import { getTimeAtMinute } from '../support/clock.js';
import { ALARM_TIME, upperAustria } from './support/fixtures.js';
import { replayPolls } from './support/replayPolls.js';

const { parseRow, parseRows } = upperAustria;

const NO_COORDINATES = { lat: null, lng: null };

function buildType(einsatzart, typeId, subtypeId = 'X', text = 'Text') {
  return { einsatzart, einsatztyp: { id: typeId }, einsatzsubtyp: { id: subtypeId, text } };
}

function parseDepartments(...entries) {
  const feuerwehrenarray = { ...entries.map(([fwnr, fwname]) => ({ fwnr, fwname })) };
  return parseRow({ feuerwehrenarray }).departments;
}

test('a row maps to an incident', () => {
  expect(parseRow()).toEqual({
    sourceId: 'E260590001',
    type: 'fire',
    typeCode: 'B1',
    typeText: 'Brand Heustadel',
    isDrill: false,
    isDrillUncertain: false,
    municipality: 'Grein',
    locationText: null,
    districtId: '411',
    lat: 48.2301,
    lon: 14.8512,
    locationPrecision: 'municipality',
    status: 'active',
    alarmTime: ALARM_TIME,
    endedAt: null,
    departments: [
      {
        id: 'oo-407991',
        name: 'Föhrenhügel',
        stateCode: 'OO',
        municipality: null,
        districtId: '411',
      },
    ],
  });
});

describe('envelope', () => {
  test('`pubDate` is the source timestamp', () => {
    expect(parseRows([]).sourceUpdatedAt).toEqual(new Date('2026-05-12T11:59:30Z'));
  });

  test.each([[undefined], [null], [{}], [[]]])(
    '`einsaetze` as %j is an empty list',
    (einsaetze) => {
      expect(parseRows([], { einsaetze }).incidents).toEqual([]);
    },
  );

  test('a count that exceeds the rows is accepted', () => {
    expect(parseRows([{}], { cnt_einsaetze: 3 })).toMatchObject({ incidents: [{}], warnings: [] });
  });
});

describe('lifecycle', () => {
  test('a closed row is ended at its `inzeit`', () => {
    expect(
      parseRow({ status: 'abgeschlossen', inzeit: 'Tue, 12 May 2026 13:58:00 +0200' }),
    ).toMatchObject({
      status: 'ended',
      endedAt: new Date('2026-05-12T11:58:00Z'),
    });
  });

  test('a closed row without `inzeit` ends at its last active listing', () => {
    expect(replayPolls(upperAustria, { 0: [{}], 1: [{ status: 'abgeschlossen' }] })).toMatchObject([
      { status: 'ended', endedAt: getTimeAtMinute(0), endTimePrecision: 'last_seen' },
    ]);
  });

  test('an `inzeit` before the alarm gives the alarm time', () => {
    const row = {
      status: 'abgeschlossen',
      startzeit: 'Tue, 12 May 2026 13:45:40 +0200',
      inzeit: 'Tue, 12 May 2026 13:45:00 +0200',
    };

    expect(replayPolls(upperAustria, { 0: [row] })[0].endedAt).toEqual(
      new Date('2026-05-12T11:45:40Z'),
    );
  });

  test('an incident that is listed again is active again', () => {
    expect(replayPolls(upperAustria, { 0: [{}], 1: [], 2: [{}] })).toMatchObject([
      { status: 'active', endedAt: null },
    ]);
  });

  test('the weekday of a timestamp is ignored', () => {
    expect(parseRow({ startzeit: 'Sun, 12 May 2026 13:45:00 +0200' }).alarmTime).toEqual(
      ALARM_TIME,
    );
  });

  test.each(['1', 'Tue, 12 May 2026 13:45:00', 'Thu, 01 Jan 1970 01:00:00 +0100'])(
    'a row with the alarm time "%s" is skipped',
    (startzeit) => {
      expect(parseRows([{}, { num1: 'E2', startzeit }]).skippedRowCount).toBe(1);
    },
  );
});

describe('type', () => {
  test.each([
    ['SELBST', 'SELBST', 'BMT-SELBST', 'other'],
    ['SONSTIGE', 'KL-BRAND-NACHSCH', 'X', 'fire'],
    ['BRAND', 'T1-PERS-NEU', 'X', 'fire'],
    ['SONSTIGE', 'S0-GAS', 'X', 'hazmat'],
    ['TEE', 'T0-ÖL-ÖLSPUR', 'X', 'hazmat'],
    ['SONSTIGE', 'FKAT', 'SCHADSTOFF-FKAT', 'hazmat'],
    ['PERSON', 'V1-PERS-PKW', 'X', 'rescue'],
    ['PERSON', 'V0-AUFRÄUM', 'X', 'technical'],
    ['TEE', 'T0-TIER-RETTUNG', 'X', 'rescue'],
    ['SONSTIGE', 'KL-SONST-REPTIL', 'X', 'technical'],
    ['SONSTIGE', 'KL-RETT-KTIER', 'X', 'rescue'],
    ['TEE', 'T0-ÖFFNEN-TÜR', 'TÜRPERS-TE', 'rescue'],
    ['TEE', 'T0-ÖFFNEN-TÜR', 'TÜRPERSEING-TE', 'technical'],
    ['TEE', 'T0-UNTST-RETTUNG', 'X', 'technical'],
    ['SONSTIGE', 'ÖWR-BERG', 'X', 'technical'],
    ['SONSTIGE', 'NEU', 'X', 'other'],
  ])('%s %s %s is %s', (kind, typeId, subtypeId, type) => {
    expect(parseRow(buildType(kind, typeId, subtypeId)).type).toBe(type);
  });

  test('"Einsatz od. Einsatzübung" is an uncertain drill without a short code', () => {
    expect(
      parseRow(buildType('SELBST', 'SELBST', 'TETRA-SELBST', 'Einsatz od. Einsatzübung')),
    ).toMatchObject({
      typeCode: null,
      isDrill: true,
      isDrillUncertain: true,
    });
  });

  test('another self-dispatch is no drill', () => {
    expect(
      parseRow(buildType('SELBST', 'SELBST', 'SIRFEUER-SELBST', 'Sirene ausgelöst')).isDrill,
    ).toBe(false);
  });

  test('a self-dispatch that becomes a fire stays one incident', () => {
    const selfDispatch = buildType('SELBST', 'SELBST', 'TETRA-SELBST', 'Einsatz od. Einsatzübung');

    expect(replayPolls(upperAustria, { 0: [selfDispatch], 1: [{}] })).toMatchObject([
      { type: 'fire', isDrill: false },
    ]);
  });
});

describe('location', () => {
  test.each([
    [0, '404'],
    [15, '402'],
    [18, null],
    ['BRD', null],
    ['', null],
    [null, null],
  ])('the district number %j is the district %s', (id, districtId) => {
    expect(parseRow({ bezirk: { id } }).districtId).toBe(districtId);
  });

  test("a row without coordinates gets its municipality's center", () => {
    expect(parseRow({ wgs84: NO_COORDINATES })).toMatchObject({
      lat: expect.closeTo(48.23, 1),
      locationPrecision: 'municipality',
    });
  });

  test('a municipality of another district gives no marker', () => {
    expect(parseRow({ wgs84: NO_COORDINATES, bezirk: { id: 0 } })).toMatchObject({
      lat: null,
      locationPrecision: 'district',
    });
  });

  test('a location outside the state does not resolve to its namesake', () => {
    expect(parseRow({ wgs84: NO_COORDINATES, bezirk: { id: 'BRD' } })).toMatchObject({
      municipality: 'Grein',
      lat: null,
      locationPrecision: 'none',
    });
  });

  test.each(['A8', 'Bezirk PERG'])('"%s" is a location text', (emun) => {
    expect(parseRow({ adresse: { emun } })).toMatchObject({
      municipality: null,
      locationText: emun,
      districtId: '411',
    });
  });

  test.each([
    ['GREIN', 'Grein'],
    ['Musterschlag', 'Musterschlag'],
  ])('the municipality "%s" is returned as "%s"', (emun, municipality) => {
    expect(parseRow({ adresse: { emun } }).municipality).toBe(municipality);
  });

  test('the former address fields are not returned', () => {
    const adresse = {
      emun: 'Grein',
      default: 'Muster',
      efeanme: 'Muster',
      estnum: 'Muster',
      ecompl: 'Muster',
    };

    expect(JSON.stringify(parseRows([{ adresse }]))).not.toContain('Muster');
  });
});

describe('departments', () => {
  test.each([
    ['Feuerwehr/Florian Musterau(42991)', 'Musterau'],
    ['Feuerwehr/Florian Musterau (PE) (42991)', 'Musterau (PE)'],
    ['Feuerwehr/Florian Sankt Florian am Muster (42991)', 'Sankt Florian am Muster'],
  ])('"%s" is displayed as "%s"', (publishedName, name) => {
    expect(parseDepartments([407991, publishedName])).toMatchObject([{ name }]);
  });

  test('units that share a number are one department with a fixed name', () => {
    expect(parseDepartments([415101, 'Steyr Zug 8'], [415101, 'Steyr Zug 9'])).toMatchObject([
      { id: 'oo-415101', name: 'Steyr' },
    ]);
  });

  test('a department from another state has no district', () => {
    expect(parseDepartments([40999, 'Feuerwehr/Florian Musterbach (BRD)'])).toMatchObject([
      { name: 'Musterbach (BRD)', districtId: null },
    ]);
  });

  test.each([
    [407991, 'Grein'],
    [400991, null],
  ])('the department %i named Grein has the municipality %s', (number, municipality) => {
    expect(parseDepartments([number, 'Grein'])).toMatchObject([{ municipality }]);
  });
});
