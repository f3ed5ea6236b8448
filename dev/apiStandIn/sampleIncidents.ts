import type { Incident } from '@/services/api';
import {
  buildIncident,
  getTimestampMinutesAgo,
  SAMPLE_DEPARTMENTS,
  type IncidentOverrides,
} from './sampleData';

const { baden, badVoeslau, horn, badIschl, weiz, schwaz, gols } = SAMPLE_DEPARTMENTS;

const MINUTES_BETWEEN_ALARMS = 9;

const NO_COORDINATES = { municipality: null, lat: null, lon: null, departments: [] };

const LOCATIONS = {
  baden: { departments: [baden, badVoeslau] },
  badVoeslau: { municipality: 'Bad Vöslau', lat: 47.966, lon: 16.214, departments: [badVoeslau] },
  horn: { districtId: '311', municipality: 'Horn', lat: 48.663, lon: 15.656, departments: [horn] },
  motorway: {
    ...NO_COORDINATES,
    districtId: '315',
    locationText: 'FR Linz',
    locationPrecision: 'district',
  },
  unknown: { ...NO_COORDINATES, districtId: null, locationPrecision: 'none' },
  badIschl: {
    stateCode: 'OO',
    districtId: '407',
    municipality: 'Bad Ischl',
    lat: 47.711,
    lon: 13.619,
    departments: [badIschl],
  },
  weiz: {
    stateCode: 'ST',
    districtId: '617',
    municipality: null,
    lat: 47.22,
    lon: 15.62,
    departments: [weiz],
  },
  schwaz: {
    stateCode: 'T',
    districtId: '709',
    municipality: 'Schwaz',
    lat: 47.35,
    lon: 11.71,
    departments: [schwaz],
  },
  gols: {
    stateCode: 'B',
    districtId: '107',
    municipality: 'Gols',
    lat: 47.897,
    lon: 16.911,
    departments: [gols],
  },
} satisfies Record<string, IncidentOverrides>;

const SAMPLE_INCIDENTS: IncidentOverrides[] = [
  LOCATIONS.baden,
  { ...LOCATIONS.badVoeslau, type: 'technical', typeCode: 'T1', typeText: 'Fahrzeugbergung' },
  {
    ...LOCATIONS.motorway,
    type: 'rescue',
    typeCode: 'T2',
    typeText: 'Verkehrsunfall mit Menschenrettung',
  },
  { ...LOCATIONS.baden, type: 'hazmat', typeCode: 'S1', typeText: 'Ölspur' },
  { ...LOCATIONS.horn, type: 'other', typeCode: 'U1', typeText: 'Übung', isDrill: true },
  { ...LOCATIONS.unknown, type: 'other', typeCode: null, typeText: null, sourceUpdatedAt: null },
  {
    ...LOCATIONS.badIschl,
    type: 'other',
    typeCode: null,
    typeText: 'Einsatz od. Einsatzübung',
    isDrill: true,
    isDrillUncertain: true,
  },
  {
    ...LOCATIONS.weiz,
    typeCode: 'B03',
    typeText: 'B03-Kaminbrand',
    alarmTimePrecision: 'first_seen',
  },
  { ...LOCATIONS.schwaz, typeCode: 'BMA', typeText: 'Brandmeldealarm' },
  { ...LOCATIONS.gols, type: 'technical', typeCode: 'T1', typeText: 'T1 Technischer Einsatz' },
  {
    ...LOCATIONS.horn,
    type: 'technical',
    typeCode: 'T1',
    typeText: 'Sturmschaden',
    status: 'ended',
  },
  { ...LOCATIONS.badVoeslau, typeCode: 'B1', typeText: 'Müllbehälterbrand', status: 'ended' },
];

/** Fixed incidents, timed relative to the call, that show every district color, drills and missing fields. */
export function buildSampleIncidents(): Incident[] {
  return SAMPLE_INCIDENTS.map((overrides, index) =>
    buildIncident({
      ...overrides,
      alarmAt: getTimestampMinutesAgo((index + 1) * MINUTES_BETWEEN_ALARMS),
    }),
  );
}
