import { SOURCE_ADAPTERS } from '../../../src/sources/adapters.js';
import { START_TIME } from '../../support/clock.js';

// Every row is invented. Each default row is an active fire of 12 May 2026, 13:45 in Vienna.

export const ALARM_TIME = { kind: 'instant', instant: new Date('2026-05-12T11:45:00Z') };

/** `rows` are the fields that differ from `defaultRow`, one object per row. */
function defineFixture(stateCode, defaultRow, buildEnvelope) {
  const buildJson = (rows, envelopeFields = {}) => ({
    ...buildEnvelope(rows.map((fields) => ({ ...defaultRow, ...fields }))),
    ...envelopeFields,
  });
  const parseBody = (body) => SOURCE_ADAPTERS[stateCode].parseFeed(body, START_TIME);
  const parseRows = (rows, envelopeFields) =>
    parseBody(JSON.stringify(buildJson(rows, envelopeFields)));
  const parseRow = (fields = {}) => parseRows([fields]).incidents[0];
  return { stateCode, defaultRow, buildJson, parseBody, parseRows, parseRow };
}

export const lowerAustria = defineFixture(
  'NO',
  {
    n: '510',
    a: 'B2',
    m: 'Schuppenbrand',
    o: 'Eggenburg',
    o2: '',
    d: '12.05.2026',
    t: '13:45:00',
    i: 'dG9rZW4=',
    b: '08',
  },
  (rows) => ({ Einsatz: rows }),
);

export const upperAustria = defineFixture(
  'OO',
  {
    num1: 'E260590001',
    startzeit: 'Tue, 12 May 2026 13:45:00 +0200',
    inzeit: '',
    status: 'offen',
    einsatzart: 'BRAND',
    einsatztyp: { id: 'B1-GEB', text: 'Brand' },
    einsatzsubtyp: { id: 'STADEL-BR', text: 'Brand Heustadel' },
    adresse: { emun: 'Grein' },
    wgs84: { lng: '14.8512', lat: '48.2301' },
    bezirk: { id: 7, text: 'Perg' },
    feuerwehrenarray: { 0: { fwnr: 407991, fwname: 'Feuerwehr/Florian Föhrenhügel (42991)' } },
  },
  (rows) => ({
    webext2: true,
    pubDate: 'Tue, 12 May 2026 13:59:30 +0200',
    cnt_einsaetze: rows.length,
    einsaetze: Object.fromEntries(rows.map((einsatz, index) => [index, { einsatz }])),
  }),
);

export const styria = defineFixture(
  'ST',
  {
    coordinates: [15.4468, 46.9031],
    Datum: '12.05.2026',
    Feuerwehr: 'Kürbisleiten',
    Instanznummer: '08801',
    Typ: 'B08-Fahrzeugbrand',
    Art: 'Brandeinsatz',
    'Wehren im Einsatz': '2',
    Bereich: 'LB',
  },
  (rows) => ({
    type: 'FeatureCollection',
    features: rows.map(({ coordinates, ...properties }, index) => ({
      type: 'Feature',
      oid: String(index),
      geometry: coordinates && { type: 'Point', coordinates },
      properties,
    })),
  }),
);

export const tyrol = defineFixture(
  'T',
  {
    ID: '7301',
    NAME_AT_ALARMTIME: 'FF Gämsenboden Florian',
    NAMEEVENTTYPE: 'FW-A-BRANDG',
    STATUS: 'alarmed',
    ALARMTIME: '12.05.2026 13:45',
    INFO: 'Rauch aus Dach',
    ZIPCODE: '6300',
    CITY: 'Wörgl',
  },
  (rows) => ({ DATA: rows, generationTimeStamp: START_TIME.getTime() / 1000 }),
);

export const vorarlberg = defineFixture(
  'V',
  {
    id: '41',
    coordinates: null,
    alarmAt: '2026-05-12T13:45:00+02:00',
    code: 'f3',
    description: 'Küchenbrand',
    municipality: 'Götzis',
    departments: ['Feuerwehr Götzis'],
  },
  (rows) => ({
    type: 'FeatureCollection',
    updatedAt: '2026-05-12T11:59:30Z',
    features: rows.map(({ id, coordinates, ...properties }) => ({
      type: 'Feature',
      id,
      geometry: coordinates && { type: 'Point', coordinates },
      properties,
    })),
  }),
);

export const burgenland = defineFixture(
  'B',
  {
    id: 6201,
    code: 'B2',
    place_of_operation: 'Mönchhof',
    district: 'ND',
    start_time: ALARM_TIME.instant.getTime() / 1000,
    end_time: 0,
    fire_services: ['FW Mönchhof'],
    info: false,
  },
  (rows) => ({ operations: rows }),
);

/** `idField` is a field that distinguishes incidents. */
export const FIXTURES = [
  { ...lowerAustria, idField: 'n' },
  { ...upperAustria, idField: 'num1' },
  { ...styria, idField: 'Instanznummer' },
  { ...tyrol, idField: 'ID' },
  { ...vorarlberg, idField: 'id' },
  { ...burgenland, idField: 'id' },
];
