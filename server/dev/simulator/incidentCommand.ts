import { z } from 'zod';
import type { GazetteerEntry } from '../../src/geo/gazetteer.js';
import { ProblemError } from '../../src/http/problem.js';
import { stateCodeParameterSchema } from '../../src/states/schemas.js';
import type { StateCode } from '../../src/states/states.js';
import { foldName, stripDepartmentPrefix } from '../../src/text/names.js';
import { createIncident, OMITTABLE_FIELDS } from './createIncident.js';
import { getMunicipalDepartment, hasOwnAreaCode, MUNICIPALITIES } from './municipalities.js';
import { Random } from './random.js';
import { SCENARIO_NAMES } from './scenarios.js';
import {
  MINUTE_MS,
  type SimulatedDepartment,
  type SimulatedIncident,
} from './simulatedIncident.js';
import type { SimulatedSource } from './simulatedSource.js';

function wrapInArray(value: unknown): unknown[] {
  return [value].flat();
}

export const incidentCommandSchema = z.strictObject({
  state: stateCodeParameterSchema,
  scenario: z.enum(SCENARIO_NAMES).default('fire'),
  department: z.preprocess(wrapInArray, z.array(z.string().trim().min(1))).optional(),
  municipality: z.string().optional(),
  districtId: z.coerce.string().optional(),
  omit: z.preprocess(wrapInArray, z.array(z.enum(OMITTABLE_FIELDS))).optional(),
  minutesAgo: z.coerce.number().min(0).max(100_000).default(0),
});

export type IncidentCommand = z.output<typeof incidentCommandSchema>;

/** Starts from the clock, so that the numbers of a restarted simulator are new ones. */
let lastIncidentNumber = Date.now();

function foldDepartmentName(name: string): string {
  return foldName(stripDepartmentPrefix(name));
}

function findHomeMunicipality(
  stateCode: StateCode,
  departmentName: string,
): GazetteerEntry | undefined {
  const key = foldDepartmentName(departmentName);
  return MUNICIPALITIES[stateCode].find(({ name }) => foldName(name) === key);
}

/** Prefers the first department's own municipality. Otherwise `sequenceIndex` decides. */
function selectMunicipality(command: IncidentCommand, sequenceIndex: number): GazetteerEntry {
  const { state, municipality, districtId, department } = command;
  const candidates = MUNICIPALITIES[state]
    .filter((entry) => districtId === undefined || entry.districtId === districtId)
    .filter(({ name }) => municipality === undefined || foldName(name) === foldName(municipality));
  const homeMunicipality = findHomeMunicipality(state, department?.[0] ?? '');
  if (homeMunicipality && candidates.includes(homeMunicipality)) return homeMunicipality;

  const preferred = candidates.some(hasOwnAreaCode)
    ? candidates.filter(hasOwnAreaCode)
    : candidates;
  const selected = preferred[sequenceIndex % preferred.length];
  if (!selected) {
    const criteria = JSON.stringify({ municipality, districtId });
    throw new ProblemError(400, `No simulated municipality of ${state} matches ${criteria}.`);
  }
  return selected;
}

function resolveDepartment(
  stateCode: StateCode,
  name: string,
  districtId: string,
): SimulatedDepartment {
  const homeMunicipality = findHomeMunicipality(stateCode, name);
  if (homeMunicipality) return getMunicipalDepartment(homeMunicipality);
  const serialNumber = String(new Random(foldDepartmentName(name)).drawInteger(300, 900));
  return { name: stripDepartmentPrefix(name), districtId, serialNumber };
}

/** Adds an incident to `source`. It runs until a command ends it. */
export function addIncident(
  source: SimulatedSource,
  command: IncidentCommand,
  now: Date,
): SimulatedIncident {
  const { state, scenario, omit, minutesAgo } = command;
  const municipality = selectMunicipality(command, source.addedIncidents.length);
  const departments = command.department?.map((name) =>
    resolveDepartment(state, name, municipality.districtId),
  );
  const alarmAt = new Date(now.getTime() - minutesAgo * MINUTE_MS);
  const incident = createIncident(
    { scenario, municipality, departments, omit },
    { stateCode: state, number: ++lastIncidentNumber, alarmAt, endsAt: null },
  );
  source.addedIncidents.push(incident);
  return incident;
}
