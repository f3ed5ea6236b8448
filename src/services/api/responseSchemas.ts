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

export const incidentSchema = v.object({
  id: v.string(),
  stateCode: stateCodeSchema,
  districtId: nullableText,
  municipality: nullableText,
  locationText: nullableText,
  type: v.picklist(['fire', 'technical', 'hazmat', 'rescue', 'other']),
  typeCode: nullableText,
  typeText: nullableText,
  isDrill: v.boolean(),
  isDrillUncertain: v.boolean(),
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
  locationPrecision: v.picklist(['exact', 'municipality', 'district', 'none']),
  alarmAt: timestampSchema,
  alarmTimePrecision: v.picklist(['exact', 'first_seen', 'date']),
  endedAt: v.nullable(timestampSchema),
  endTimePrecision: v.nullable(v.picklist(['exact', 'last_seen'])),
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
  states: v.array(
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
  incidents: v.array(incidentSchema),
}) satisfies v.GenericSchema<History>;

export const departmentSearchResultSchema = v.object({
  departments: v.array(departmentSchema),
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
  pushProviders: v.array(v.picklist(['fcm', 'apns'])),
}) satisfies v.GenericSchema<OperatorConfig>;

export const noContentSchema = v.null();
