import * as v from 'valibot';
import { STATE_CODES } from '@/constants/states';
import type { Department, Incident, StateCode } from '@/services/api';
import type { ApiStandIn } from './ApiStandIn';
import { getTimestampMinutesAgo, type IncidentOverrides } from './sampleData';
import { buildSampleIncidents } from './sampleIncidents';

export class CommandError extends Error {}

const DRILL = { type: 'other', typeCode: 'U1', typeText: 'Übung', isDrill: true } as const;
const FAILURES_BY_MODE = { status: 'serverError', html: 'captivePortal' } as const;

const stateSchema = v.pipe(v.string(), v.toUpperCase(), v.picklist(STATE_CODES));
const durationSchema = v.pipe(v.unknown(), v.toNumber(), v.minValue(0), v.maxValue(600_000));

function parseOptions<Entries extends v.ObjectEntries>(
  entries: Entries,
  body: unknown,
): v.InferOutput<v.StrictObjectSchema<Entries, string>> {
  const supportedNames = Object.keys(entries).join(', ');
  const schema = v.strictObject(
    entries,
    `missing or unsupported; the stand-in takes ${supportedNames}`,
  );
  const result = v.safeParse(schema, body ?? {});
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new CommandError(`Option ${v.getDotPath(issue)}: ${issue.message}.`);
}

/** Without `name`, the state's first department. */
function findDepartment(api: ApiStandIn, stateCode: StateCode, name?: string): Department {
  const candidates = api.data.departments.filter((entry) => entry.stateCode === stateCode);
  const department = candidates.find(
    (entry) => name === undefined || entry.name.toLowerCase() === name.trim().toLowerCase(),
  );
  if (department) return department;
  const names = candidates.map((entry) => entry.name).join(', ') || 'none';
  throw new CommandError(`The stand-in has these departments in ${stateCode}: ${names}.`);
}

function addIncident(api: ApiStandIn, body: unknown, overrides?: IncidentOverrides): object {
  const {
    state,
    department: names = [],
    minutesAgo = 0,
  } = parseOptions(
    {
      state: stateSchema,
      department: v.optional(v.array(v.string())),
      minutesAgo: v.optional(durationSchema),
    },
    body,
  );
  const firstDepartment = findDepartment(api, state, names[0]);
  const otherDepartments = names.slice(1).map((name) => findDepartment(api, state, name));
  const incident = api.addIncident({
    ...getSampleLocation(firstDepartment),
    ...overrides,
    stateCode: state,
    alarmAt: getTimestampMinutesAgo(minutesAgo),
    departments: [firstDepartment, ...otherDepartments],
  });
  return { incidentId: incident.id, incident };
}

function getSampleLocation({ id }: Department): IncidentOverrides {
  const sample = buildSampleIncidents().find(({ departmentIds }) => departmentIds[0] === id);
  if (!sample) throw new Error(`No sample incident has the first department ${id}`);
  const { districtId, municipality, lat, lon } = sample;
  return { districtId, municipality, lat, lon };
}

function endIncidents(api: ApiStandIn, body: unknown): void {
  const { state, incidentId } = parseOptions(
    { state: v.optional(stateSchema), incidentId: v.optional(v.string()) },
    body,
  );
  const incidents = api.data.incidents
    .filter(({ status }) => status === 'active')
    .filter(({ stateCode }) => state === undefined || stateCode === state)
    .filter(({ id }) => incidentId === undefined || id === incidentId);
  if (incidentId !== undefined && incidents.length === 0) {
    throw new CommandError(`No active incident has the id "${incidentId}".`);
  }
  const end: Partial<Incident> = {
    status: 'ended',
    endedAt: new Date().toISOString(),
    endTimePrecision: 'exact',
  };
  for (const incident of incidents) Object.assign(incident, end);
}

/** With `state`, that state's source fails. Without it, the whole API does. */
function startFailure(api: ApiStandIn, body: unknown): void {
  const { state, mode } = parseOptions(
    { state: v.optional(stateSchema), mode: v.optional(v.picklist(['status', 'html']), 'status') },
    body,
  );
  if (state) api.failSource(state, new Date().toISOString());
  else api.failure = FAILURES_BY_MODE[mode];
}

function clearFaults(api: ApiStandIn, body: unknown): void {
  const { state } = parseOptions({ state: v.optional(stateSchema) }, body);
  api.failure = null;
  api.delayMs = 0;
  for (const stateCode of state ? [state] : STATE_CODES) delete api.data.sourceStatuses[stateCode];
}

/** Runs a command of `npm run simulate` and returns the body of its response, if it has one. */
export function runCommand(api: ApiStandIn, command: string, body: unknown): object | void {
  switch (command) {
    case 'incident':
      return addIncident(api, body);
    case 'drill':
      return addIncident(api, body, DRILL);
    case 'end':
      return endIncidents(api, body);
    case 'fail':
      return startFailure(api, body);
    case 'delay':
      api.delayMs = parseOptions({ delayMs: durationSchema }, body).delayMs;
      return;
    case 'recover':
      return clearFaults(api, body);
    default:
      throw new CommandError(`The stand-in has no command "${command}".`);
  }
}
