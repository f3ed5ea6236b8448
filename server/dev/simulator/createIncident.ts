import type { GazetteerEntry } from '../../src/geo/gazetteer.js';
import { listNearestDepartments, MUNICIPALITIES } from './municipalities.js';
import { SCENARIOS, type ScenarioName } from './scenarios.js';
import type { SimulatedDepartment, SimulatedIncident } from './simulatedIncident.js';

/** `municipality` retains the district; `location` omits that too. */
export const OMITTABLE_FIELDS = [
  'type',
  'municipality',
  'location',
  'departments',
  'alarmTime',
] as const;

export interface IncidentTemplate {
  scenario: ScenarioName;
  municipality: GazetteerEntry;
  locationText?: string;
  /** Defaults to as many nearby departments as the scenario needs. */
  departments?: SimulatedDepartment[];
  omit?: (typeof OMITTABLE_FIELDS)[number][];
}

export function createIncident(
  { scenario, municipality, locationText, departments, omit = [] }: IncidentTemplate,
  identity: Pick<SimulatedIncident, 'stateCode' | 'number' | 'alarmAt' | 'endsAt'>,
): SimulatedIncident {
  const hasLocation = !omit.includes('location');
  const { departmentCount } = SCENARIOS[scenario];
  const dispatchedDepartments =
    departments ??
    listNearestDepartments(municipality, MUNICIPALITIES[identity.stateCode], departmentCount);
  return {
    ...identity,
    scenario: omit.includes('type') ? null : scenario,
    districtId: hasLocation ? municipality.districtId : null,
    municipality: hasLocation && !omit.includes('municipality') ? municipality : null,
    locationText: locationText ?? null,
    departments: omit.includes('departments') ? [] : dispatchedDepartments,
    isAlarmTimePublished: !omit.includes('alarmTime'),
  };
}
