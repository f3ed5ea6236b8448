import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getTimeAtMinute } from '../support/clock.js';
import { styria } from './support/fixtures.js';
import { replayPolls } from './support/replayPolls.js';

const { parseRow, parseRows } = styria;

const ACTIVE = {};
const ENDED = { 'Wehren im Einsatz': 'Abgeschlossen' };

function listOccurrences(rowsByMinute) {
  return replayPolls(styria, rowsByMinute)
    .map(({ sourceId, status }) => `${sourceId.split('#')[1]} ${status}`)
    .sort();
}

test('a row maps to an incident with a date, a rounded point and one department', () => {
  expect(parseRow()).toEqual({
    sourceId: '2026-05-12|08801|B08|46.9,15.45#1',
    type: 'fire',
    typeCode: 'B08',
    typeText: 'B08-Fahrzeugbrand',
    isDrill: false,
    isDrillUncertain: false,
    municipality: null,
    locationText: null,
    districtId: '610',
    lat: 46.9,
    lon: 15.45,
    locationPrecision: 'municipality',
    status: 'active',
    alarmTime: { kind: 'date', date: '2026-05-12' },
    endedAt: null,
    departments: [
      {
        id: 'st-08801',
        name: 'Kürbisleiten',
        stateCode: 'ST',
        municipality: null,
        districtId: '610',
      },
    ],
  });
});

describe('identity', () => {
  test.each([{ Typ: 'T04-Pumpen' }, { Datum: '11.05.2026' }, { Instanznummer: '08802' }])(
    'a row with %j is another incident',
    (fields) => {
      expect(parseRow(fields).sourceId).not.toBe(parseRow().sourceId);
    },
  );

  test('the department count and the elapsed time are not part of the id', () => {
    expect(parseRow({ 'Wehren im Einsatz': '5', 'Im Einsatz seit': '3 h' }).sourceId).toBe(
      parseRow().sourceId,
    );
  });

  test('ended rows precede active rows with an equal key', () => {
    expect(listOccurrences({ 0: [ACTIVE, ENDED] })).toEqual(['1 ended', '2 active']);
  });

  test('the second occurrence retains its id when the first leaves the feed', () => {
    expect(listOccurrences({ 0: [ACTIVE, ENDED], 1: [ACTIVE] })).toEqual(['1 ended', '2 active']);
  });

  test('an active row does not reactivate an ended incident with an equal key', () => {
    expect(listOccurrences({ 0: [ACTIVE], 1: [], 2: [ACTIVE] })).toEqual(['1 ended', '2 active']);
  });

  test('of two active occurrences the older one ends first', () => {
    expect(listOccurrences({ 0: [ACTIVE, ACTIVE], 1: [ACTIVE, ENDED] })).toEqual([
      '1 ended',
      '2 active',
    ]);
  });

  test('rows with equal keys retain their labels when their order changes', () => {
    const rows = [{ Typ: 'T03-Bergung' }, { Typ: 'T03-Ölspur' }];

    expect(replayPolls(styria, { 0: rows, 1: rows.toReversed() })).toEqual(
      replayPolls(styria, { 0: rows }),
    );
  });

  test('an incident retains its id when a row with its key and another label appears', () => {
    const recovery = { Typ: 'T03-VU-Bergung' };

    const incidents = replayPolls(styria, { 0: [recovery], 1: [recovery, { Typ: 'T03-Ölspur' }] });

    expect(incidents.find(({ sourceId }) => sourceId.endsWith('#1')).typeText).toBe(recovery.Typ);
  });

  test('a changed label continues the incident', () => {
    const polls = { 0: [{ Typ: 'T03-Bergung' }], 1: [{ Typ: 'T03-Ölspur' }] };

    expect(listOccurrences(polls)).toEqual(['1 active']);
  });

  test('repeating any rows with equal keys in reverse order changes no incident', () => {
    const rowList = fc.array(fc.constantFrom(ACTIVE, ENDED), { maxLength: 4 });

    fc.assert(
      fc.property(rowList, rowList, (earlierRows, rows) => {
        const polls = { 0: earlierRows, 1: rows };

        expect(replayPolls(styria, { ...polls, 2: rows.toReversed() })).toEqual(
          replayPolls(styria, polls),
        );
      }),
      { seed: 122 },
    );
  });
});

describe('time and lifecycle', () => {
  test.each([
    ['Abgeschlossen', 'ended'],
    [0, 'ended'],
    ['10', 'active'],
    [null, 'active'],
  ])('the department count %j means %s', (count, status) => {
    expect(parseRow({ 'Wehren im Einsatz': count }).status).toBe(status);
  });

  test('an ended row that stays listed retains its end time', () => {
    expect(replayPolls(styria, { 0: [ACTIVE], 1: [ENDED], 2: [ENDED] })).toMatchObject([
      { status: 'ended', endedAt: getTimeAtMinute(0) },
    ]);
  });

  test('a row of the first poll has a date alone', () => {
    expect(replayPolls(styria, { 0: [ACTIVE] })).toMatchObject([{ alarmTimePrecision: 'date' }]);
  });

  test('a row that appears between two polls has its first-seen time', () => {
    expect(replayPolls(styria, { 0: [], 1: [ACTIVE], 2: [ACTIVE] })).toMatchObject([
      { alarmAt: getTimeAtMinute(1), alarmTimePrecision: 'first_seen' },
    ]);
  });

  test.each(['heute', '01.01.1970'])('a row with the date "%s" is skipped', (Datum) => {
    expect(parseRows([{}, { Datum }]).skippedRowCount).toBe(1);
  });
});

describe('type', () => {
  test.each([
    ['B07-Gasaustritt', 'fire'],
    ['B77-Neu', 'fire'],
    ['B01-Brandsicherheitswache', 'fire'],
    ['B05 Zimmerbrand', 'fire'],
    ['T03-Bergung-Ölspur', 'technical'],
    ['T03V-Unfall', 'technical'],
    ['T14-Neu', 'technical'],
    ['T06-Suche', 'rescue'],
    ['T08-Tier', 'rescue'],
    ['T10-Unfall', 'rescue'],
    ['T11 - Person', 'rescue'],
    ['T17-Austritt', 'hazmat'],
  ])('"%s" is %s', (Typ, type) => {
    expect(parseRow({ Typ, Art: 'Sonstiges' })).toMatchObject({ type, typeText: Typ });
  });

  test.each([
    ['Brandeinsatz', 'fire'],
    ['Technischer Einsatz', 'technical'],
    ['Sonstiges', 'other'],
  ])('without a code, "%s" is %s', (Art, type) => {
    expect(parseRow({ Typ: '', Art })).toMatchObject({ type, typeCode: null, typeText: Art });
  });

  test.each(['B12', 'B12-'])('the code "%s" without a label gets the text of `Art`', (Typ) => {
    expect(parseRow({ Typ })).toMatchObject({ typeCode: 'B12', typeText: 'Brandeinsatz' });
  });

  test.each([{ Typ: 'ÜBUNG' }, { Art: 'Probealarm' }])('%j is a drill', (fields) => {
    expect(parseRow(fields).isDrill).toBe(true);
  });
});

describe('location', () => {
  test.each([
    ['FF', '622'],
    ['RA', '623'],
    ['KF', '620'],
    ['ZZ', null],
  ])('the area %s is the district %s', (Bereich, districtId) => {
    expect(parseRow({ Bereich })).toMatchObject({ districtId, lat: 46.9 });
  });

  test.each([[[0, 0]], [[46.9, 15.45]], [[15.45]], [null]])(
    'the coordinates %j give no marker',
    (coordinates) => {
      expect(parseRow({ coordinates })).toMatchObject({
        lat: null,
        lon: null,
        locationPrecision: 'district',
      });
    },
  );

  test.each([
    ['LB', 'Wildon'],
    ['MU', null],
  ])('the department Wildon in the area %s gives the municipality %s', (Bereich, municipality) => {
    expect(parseRow({ Feuerwehr: 'Wildon', Bereich }).municipality).toBe(municipality);
  });
});

describe('departments', () => {
  test('a row without a department name has no department', () => {
    expect(parseRow({ Feuerwehr: ' ' }).departments).toEqual([]);
  });

  test('a department without a number is identified by district and name', () => {
    expect(parseRow({ Instanznummer: null }).departments).toMatchObject([
      { id: 'st-610-kuerbisleiten' },
    ]);
  });
});
