import type { Department, Incident } from '@/services/api';
import { MINUTE_MS } from '@/utils/viennaTime';

export const SAMPLE_DEPARTMENTS = {
  baden: {
    id: 'no-baden-stadt',
    name: 'Baden-Stadt',
    stateCode: 'NO',
    municipality: 'Baden',
    districtId: '306',
  },
  badVoeslau: {
    id: 'no-bad-voeslau',
    name: 'Bad Vöslau',
    stateCode: 'NO',
    municipality: 'Bad Vöslau',
    districtId: '306',
  },
  horn: { id: 'no-horn', name: 'Horn', stateCode: 'NO', municipality: 'Horn', districtId: '311' },
  badIschl: {
    id: 'oo-403102',
    name: 'Bad Ischl',
    stateCode: 'OO',
    municipality: null,
    districtId: '407',
  },
  weiz: { id: 'st-99101', name: 'Weiz', stateCode: 'ST', municipality: 'Weiz', districtId: '617' },
  schwaz: {
    id: 't-ff-schwaz',
    name: 'FF Schwaz',
    stateCode: 'T',
    municipality: null,
    districtId: null,
  },
  gols: { id: 'b-gols', name: 'Gols', stateCode: 'B', municipality: 'Gols', districtId: '107' },
} satisfies Record<string, Department>;

export type IncidentOverrides = Partial<Omit<Incident, 'departmentIds'>>;

export function getTimestampMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * MINUTE_MS).toISOString();
}

let incidentCount = 0;

/** An active fire in Baden, Lower Austria, alarmed 10 minutes ago, with every field published. */
export function buildIncident(overrides: IncidentOverrides = {}): Incident {
  const { alarmAt = getTimestampMinutesAgo(10), departments = [SAMPLE_DEPARTMENTS.baden] } =
    overrides;
  incidentCount += 1;
  return {
    id: `sample-${incidentCount}`,
    stateCode: 'NO',
    districtId: '306',
    municipality: 'Baden',
    locationText: null,
    type: 'fire',
    typeCode: 'B2',
    typeText: 'Zimmerbrand',
    isDrill: false,
    isDrillUncertain: false,
    lat: 48.005,
    lon: 16.233,
    locationPrecision: 'municipality',
    alarmAt,
    alarmTimePrecision: 'exact',
    endedAt: null,
    endTimePrecision: null,
    status: 'active',
    sourceUpdatedAt: alarmAt,
    fetchedAt: alarmAt,
    ...overrides,
    departmentIds: departments.map(({ id }) => id),
    departments: departments.map(({ id, name }) => ({ id, name })),
  };
}
