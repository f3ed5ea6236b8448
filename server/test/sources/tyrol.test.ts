import { describe, expect, test } from 'vitest';
import { getTimeAtMinute, START_TIME } from '../support/clock.js';
import { ALARM_TIME, tyrol } from './support/fixtures.js';
import { replayPolls } from './support/replayPolls.js';

const { parseRow, parseRows } = tyrol;

const FINISHED = { STATUS: 'finished' };

test('a row maps to an incident', () => {
  expect(parseRow()).toEqual({
    sourceId: '7301',
    type: 'fire',
    typeCode: 'BRANDG',
    typeText: 'Brand',
    isDrill: false,
    isDrillUncertain: false,
    municipality: 'Wörgl',
    locationText: null,
    districtId: '705',
    lat: expect.closeTo(47.49, 1),
    lon: expect.closeTo(12.06, 1),
    locationPrecision: 'municipality',
    status: 'active',
    alarmTime: ALARM_TIME,
    endedAt: null,
    departments: [
      {
        id: 't-gaemsenboden',
        name: 'FF Gämsenboden',
        stateCode: 'T',
        municipality: null,
        districtId: null,
      },
    ],
  });
});

describe('identity and lifecycle', () => {
  test('rows with one id are one incident with all departments', () => {
    expect(
      parseRows([{}, { ID: 7301, NAME_AT_ALARMTIME: 'BTF Sägewerk' }]).incidents,
    ).toMatchObject([{ departments: [{ id: 't-gaemsenboden' }, { id: 't-btf-saegewerk' }] }]);
  });

  test('the earliest row of an incident gives its time and type', () => {
    const laterRow = { ALARMTIME: '12.05.2026 13:50', NAMEEVENTTYPE: 'FW-B-TECHNIK' };

    expect(parseRows([laterRow, {}]).incidents).toMatchObject([
      { alarmTime: ALARM_TIME, type: 'fire' },
    ]);
  });

  test('an incident is active while any of its rows is not finished', () => {
    expect(parseRows([FINISHED, { STATUS: 'unknown' }]).incidents).toMatchObject([
      { status: 'active' },
    ]);
  });

  test('equal rows with different ids are different incidents', () => {
    expect(parseRows([{}, { ID: '7302' }]).incidents).toHaveLength(2);
  });

  test('a finished row that stays listed retains its end time', () => {
    expect(replayPolls(tyrol, { 0: [{}], 1: [FINISHED], 2: [FINISHED] })).toMatchObject([
      { status: 'ended', endedAt: getTimeAtMinute(0) },
    ]);
  });
});

describe('time', () => {
  test('the day precedes the month', () => {
    expect(parseRow({ ALARMTIME: '03.02.2026 09:15' }).alarmTime.instant).toEqual(
      new Date('2026-02-03T08:15:00Z'),
    );
  });

  test('a time in the repeated October hour has both instants', () => {
    expect(parseRow({ ALARMTIME: '26.10.2025 02:20' }).alarmTime).toEqual({
      kind: 'ambiguous',
      earlierInstant: new Date('2025-10-26T00:20:00Z'),
      laterInstant: new Date('2025-10-26T01:20:00Z'),
    });
  });

  test.each([null, 'soeben', '01.01.1970 01:00'])('the alarm time %j is missing', (ALARMTIME) => {
    expect(parseRow({ ALARMTIME }).alarmTime).toEqual({ kind: 'missing' });
  });

  test.each([
    ['in seconds', START_TIME.getTime() / 1000, START_TIME],
    ['in milliseconds', START_TIME.getTime(), START_TIME],
    ['over a day before the poll', getTimeAtMinute(-1441).getTime(), null],
    ['that is missing', undefined, null],
  ])('a generation timestamp %s is read', (_form, generationTimeStamp, expected) => {
    expect(parseRows([], { generationTimeStamp }).sourceUpdatedAt).toEqual(expected);
  });
});

describe('type', () => {
  test.each([
    ['FW-B-BMA', 'fire', 'Brandmeldealarm'],
    ['FW-A157-RETTUNG', 'rescue', 'Rettungseinsatz'],
    ['fw-b-öl', 'hazmat', 'Öleinsatz'],
    ['FW-VERKEHR', 'technical', 'Einsatz im Straßenverkehr'],
    ['FW-B-BSW', 'other', 'Brandsicherheitswache'],
    ['FW-B-ERKUNDUNG', 'other', 'Erkundung'],
    ['FW-B-NEU', 'other', 'Einsatz (NEU)'],
    ['', 'other', 'Einsatz'],
  ])('"%s" is %s with the label %s', (NAMEEVENTTYPE, type, typeText) => {
    expect(parseRow({ NAMEEVENTTYPE })).toMatchObject({ type, typeText, isDrill: false });
  });

  test.each(['FW-B-ÜBUNG', 'FW-PROBEALARM'])('"%s" is a drill', (NAMEEVENTTYPE) => {
    expect(parseRow({ NAMEEVENTTYPE })).toMatchObject({ type: 'other', isDrill: true });
  });

  test('a drill keyword in `INFO` does not change the type', () => {
    expect(parseRow({ INFO: 'Herbstübung' })).toMatchObject({ type: 'fire', isDrill: true });
  });

  test('`INFO` appears in neither incidents nor warnings', () => {
    const feed = parseRows([{ INFO: 'Frau Muster' }, { ID: null, INFO: 'Herr Muster' }]);

    expect(JSON.stringify(feed)).not.toContain('Muster');
  });
});

describe('location', () => {
  test.each([
    ['Innsbruck', '6020', 'Innsbruck', '701', 'municipality'],
    ['Sankt Johann i.T.', '6380', 'St. Johann in Tirol', '704', 'municipality'],
    ['Imst', '6600', 'Imst', '702', 'municipality'],
    ['Hall', '6060', 'Hall in Tirol', '703', 'municipality'],
    ['Aschau', '6365', 'Aschau', null, 'none'],
    ['Aschau, Musterstraße 1', '6365', 'Aschau', null, 'none'],
    ['Aschau i.Z.', '6274', 'Aschau im Zillertal', '709', 'municipality'],
    ['Matrei', '9971', 'Matrei in Osttirol', '707', 'municipality'],
    ['Matrei', null, 'Matrei', null, 'none'],
    ['Pradl', '6020', 'Pradl', null, 'none'],
    ['Bezirk Innsbruck-Land', null, null, '703', 'district'],
    ['Musteralm', '9991', 'Musteralm', '707', 'district'],
    [null, '6677', null, '708', 'district'],
    ['Musteralm', '6100', 'Musteralm', null, 'none'],
  ])(
    '%s with the postal code %s is %s in the district %s',
    (CITY, ZIPCODE, municipality, districtId, locationPrecision) => {
      expect(parseRow({ CITY, ZIPCODE })).toMatchObject({
        municipality,
        districtId,
        locationPrecision,
      });
    },
  );

  test.each([
    [null, 'Schwaz'],
    ['Schwaz', null],
  ])('rows of one minute with the cities %s and %s have the known one', (...cities) => {
    const { incidents } = parseRows(cities.map((CITY) => ({ CITY })));

    expect(incidents).toMatchObject([{ municipality: 'Schwaz' }]);
  });

  test('the department does not determine the location', () => {
    expect(parseRow({ CITY: null, NAME_AT_ALARMTIME: 'FF Wörgl Florian' }).locationPrecision).toBe(
      'none',
    );
  });
});

describe('departments', () => {
  test.each([
    ['FF Musteralm', 'FF Musteralm'],
    ['FF Musteralm Florian Schleife 2', 'FF Musteralm'],
    ['FF Musteralm Sammelruf', 'FF Musteralm'],
    ['FF St. Florian Florian', 'FF St. Florian'],
    ['FF Florianberg SMS', 'FF Florianberg'],
  ])('the resource "%s" is the department "%s"', (NAME_AT_ALARMTIME, name) => {
    expect(parseRow({ NAME_AT_ALARMTIME }).departments).toMatchObject([{ name }]);
  });

  test('a row without a resource has no department', () => {
    expect(parseRow({ NAME_AT_ALARMTIME: null }).departments).toEqual([]);
  });
});
