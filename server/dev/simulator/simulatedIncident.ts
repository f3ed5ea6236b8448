import type { GazetteerEntry } from '../../src/geo/gazetteer.js';
import type { StateCode } from '../../src/states/states.js';
import type { ScenarioName } from './scenarios.js';

export const MINUTE_MS = 60_000;

export interface SimulatedDepartment {
  name: string;
  districtId: string;
  /** Three digits, unique within the district. */
  serialNumber: string;
}

/** An invented incident, independent of any wire format. Null fields are left out of the feed. */
export interface SimulatedIncident {
  stateCode: StateCode;
  /** Unique within the state. */
  number: number;
  scenario: ScenarioName | null;
  districtId: string | null;
  municipality: GazetteerEntry | null;
  /** Published instead of a municipality. */
  locationText: string | null;
  departments: SimulatedDepartment[];
  alarmAt: Date;
  /** Only Tyrol's format can omit the alarm time of a valid row. */
  isAlarmTimePublished: boolean;
  /** May lie in the future. Null while no end is scheduled. */
  endsAt: Date | null;
}

/** The end time of `incident`, or null if it is still running at `now`. */
export function getEndTime({ endsAt }: SimulatedIncident, now: Date): Date | null {
  return endsAt && endsAt <= now ? endsAt : null;
}

export function getLocationName({ municipality, locationText }: SimulatedIncident): string | null {
  return municipality?.name ?? locationText;
}
