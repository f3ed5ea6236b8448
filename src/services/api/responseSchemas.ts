// Runtime checks of the generated types. The annotations keep both in step.
import * as v from 'valibot';
import { STATE_CODES } from '@/constants/states';
import type {
  Department,
  DepartmentIncidents,
  DepartmentSearchResult,
  History,
  Incident,
  OperatorConfig,
  StateIncidents,
  StateList,
} from './api.generated';

export const stateCodeSchema = v.picklist(STATE_CODES);
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const nullableText = v.nullable(v.string());

const sourceStatusEntries = {
  sourceConfigured: v.boolean(),
  sourceOk: v.boolean(),
  lastOkAt: v.nullable(timestampSchema),
};

/** An array from which each item that fails `itemSchema` is dropped, without affecting others. */
export function createFilteredArraySchema<Item>(
  itemSchema: v.GenericSchema<Item>,
): v.GenericSchema<Item[]> {
  return v.pipe(
    v.custom<Item[]>(Array.isArray),
    v.filterItems((item) => v.is(itemSchema, item)),
  );
}

// An installed app can be older than the server. Each fallback replaces a value that it does not
// know with one that claims no exact time, location or type.
export const incidentSchema = v.object({
  id: v.string(),
  stateCode: stateCodeSchema,
  districtId: nullableText,
  municipality: nullableText,
  locationText: nullableText,
  type: v.fallback(v.picklist(['fire', 'technical', 'hazmat', 'rescue', 'other']), 'other'),
  typeCode: nullableText,
  typeText: nullableText,
  isDrill: v.boolean(),
  isDrillUncertain: v.boolean(),
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
  locationPrecision: v.fallback(
    v.picklist(['exact', 'municipality', 'district', 'none']),
    'municipality',
  ),
  alarmAt: timestampSchema,
  alarmTimePrecision: v.fallback(v.picklist(['exact', 'first_seen', 'date']), 'date'),
  endedAt: v.nullable(timestampSchema),
  endTimePrecision: v.nullable(v.fallback(v.picklist(['exact', 'last_seen']), 'last_seen')),
  status: v.picklist(['active', 'ended']),
  departmentIds: v.array(v.string()),
  departments: v.array(v.object({ id: v.string(), name: v.string() })),
  sourceUpdatedAt: v.nullable(timestampSchema),
  fetchedAt: timestampSchema,
}) satisfies v.GenericSchema<Incident>;

export const departmentSchema = v.object({
  id: v.string(),
  name: v.string(),
  stateCode: stateCodeSchema,
  municipality: nullableText,
  districtId: nullableText,
}) satisfies v.GenericSchema<Department>;

export const stateIncidentsSchema = v.object({
  stateCode: stateCodeSchema,
  ...sourceStatusEntries,
  incidents: v.array(incidentSchema),
}) satisfies v.GenericSchema<StateIncidents>;

export const stateListSchema = v.object({
  states: createFilteredArraySchema(
    v.object({
      code: stateCodeSchema,
      name: v.string(),
      alertsSupported: v.boolean(),
      sourceName: v.string(),
      sourceUrl: v.string(),
      ...sourceStatusEntries,
      activeIncidentCount: v.number(),
    }),
  ),
}) satisfies v.GenericSchema<StateList>;

export const historySchema = v.object({
  recordedSince: v.nullable(timestampSchema),
  recordingGaps: v.array(v.object({ startedAt: timestampSchema, endedAt: timestampSchema })),
  incidents: v.array(incidentSchema),
}) satisfies v.GenericSchema<History>;

export const departmentSearchResultSchema = v.object({
  departments: createFilteredArraySchema(departmentSchema),
  hasMore: v.boolean(),
}) satisfies v.GenericSchema<DepartmentSearchResult>;

export const departmentIncidentsSchema = v.object({
  department: departmentSchema,
  incidents: v.array(incidentSchema),
}) satisfies v.GenericSchema<DepartmentIncidents>;

export const operatorConfigSchema = v.object({
  imprint: v.nullable(
    v.object({
      name: v.string(),
      address: v.string(),
      email: v.string(),
      registerData: nullableText,
    }),
  ),
  pushProviders: createFilteredArraySchema(v.picklist(['fcm', 'apns'])),
}) satisfies v.GenericSchema<OperatorConfig>;

export const noContentSchema = v.null();
