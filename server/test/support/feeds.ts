import { incidents } from '../../src/db/schema/incidents.js';
import { ingestFeed } from '../../src/ingest/ingestFeed.js';
import { getTimeAtMinute, setClockToMinute } from './clock.js';

export function createDepartment(name, overrides = {}) {
  const stateCode = overrides.stateCode ?? 'B';
  const id = `${stateCode}-${name}`.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  return { id, name, stateCode, municipality: null, districtId: null, ...overrides };
}

export const GOLS = createDepartment('Gols');
export const WEIDEN = createDepartment('Weiden');

export function createAlarmTime(instant) {
  return { kind: 'instant', instant: new Date(instant) };
}

/** An active fire in Gols whose alarm precedes `START_TIME` by one minute. */
export function createReportedIncident(overrides = {}) {
  return {
    sourceId: '1',
    status: 'active',
    type: 'fire',
    typeCode: 'B1',
    typeText: 'Kaminbrand',
    isDrill: false,
    isDrillUncertain: false,
    districtId: '107',
    municipality: 'Gols',
    locationText: null,
    lat: 47.9,
    lon: 16.91,
    locationPrecision: 'municipality',
    alarmTime: createAlarmTime(getTimeAtMinute(-1)),
    endedAt: null,
    departments: [GOLS],
    ...overrides,
  };
}

export function createFeed(reportedIncidents, overrides = {}) {
  return {
    incidents: reportedIncidents,
    sourceUpdatedAt: null,
    skippedRowCount: 0,
    warnings: [],
    ...overrides,
  };
}

/** Requires `setUpFrozenClock`. */
export function createIngestHelpers(database) {
  function ingestNow(reportedIncidents, { stateCode = 'B', ...feedOverrides } = {}) {
    return ingestFeed(
      database,
      stateCode,
      createFeed(reportedIncidents, feedOverrides),
      new Date(),
    );
  }
  return {
    ingestNow,
    ingestAtMinute(minute, reportedIncidents, options) {
      setClockToMinute(minute);
      return ingestNow(reportedIncidents, options);
    },
    listStoredIncidents: () => database.select().from(incidents).orderBy(incidents.sourceId),
  };
}
