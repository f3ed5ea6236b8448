import { z } from 'zod';
import {
  DATABASE_UNAVAILABLE,
  idSchema,
  SHARED_CACHE_CONTROL,
  type RouteDefinition,
} from '../http/routeDefinition.js';
import {
  sourceStatusSchema,
  stateCodeParameterSchema,
  stateCodeSchema,
} from '../states/schemas.js';

export const incidentSchema = z
  .object({
    id: z.string().describe('Stable hash of the state code and the source id.'),
    stateCode: stateCodeSchema,
    districtId: z.string().nullable().describe('Official three-digit district code.'),
    municipality: z
      .string()
      .nullable()
      .describe('Official name where it resolves, otherwise the settlement name as published.'),
    locationText: z
      .string()
      .nullable()
      .describe('A published location that is no settlement, such as a motorway direction.'),
    type: z.enum(['fire', 'technical', 'hazmat', 'rescue', 'other']).meta({ id: 'IncidentType' }),
    typeCode: z.string().nullable().describe("The source's short code, such as `B2`."),
    typeText: z
      .string()
      .nullable()
      .describe("The source's wording. In T and B, the plain meaning of the published code."),
    isDrill: z.boolean(),
    isDrillUncertain: z
      .boolean()
      .describe('The source does not know whether this is a drill. `isDrill` is true as well.'),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    locationPrecision: z
      .enum(['exact', 'municipality', 'district', 'none'])
      .meta({ id: 'LocationPrecision' }),
    alarmAt: z.iso.datetime(),
    alarmTimePrecision: z.enum(['exact', 'first_seen', 'date']).meta({
      id: 'AlarmTimePrecision',
      description:
        '`first_seen`: `alarmAt` is the first poll that listed the incident. `date`: only its Europe/Vienna date is meaningful.',
    }),
    endedAt: z.iso.datetime().nullable(),
    endTimePrecision: z
      .enum(['exact', 'last_seen'])
      .nullable()
      .describe('`last_seen`: `endedAt` is the last poll that showed the incident as active.'),
    status: z.enum(['active', 'ended']).meta({ id: 'IncidentStatus' }),
    departmentIds: z.array(z.string()),
    departments: z.array(
      z.object({ id: z.string(), name: z.string() }).meta({ id: 'DepartmentReference' }),
    ),
    sourceUpdatedAt: z.iso
      .datetime()
      .nullable()
      .describe("The source's own timestamp at the poll named by `fetchedAt`."),
    fetchedAt: z.iso.datetime().describe('The poll that last changed this record.'),
  })
  .meta({ id: 'Incident' });

export type Incident = z.infer<typeof incidentSchema>;

export const getStateIncidentsRoute = {
  operationId: 'getStateIncidents',
  summary: "List a state's active incidents, newest first",
  method: 'get',
  path: '/states/{code}/incidents',
  params: z.object({ code: stateCodeParameterSchema }),
  response: z
    .object({
      stateCode: stateCodeSchema,
      ...sourceStatusSchema.shape,
      incidents: z.array(incidentSchema),
    })
    .meta({ id: 'StateIncidents' }),
  cacheControl: SHARED_CACHE_CONTROL,
  errors: { 404: '`code` names no covered state.', ...DATABASE_UNAVAILABLE },
} satisfies RouteDefinition;

export const getIncidentRoute = {
  operationId: 'getIncident',
  summary: 'Get one incident',
  method: 'get',
  path: '/incidents/{id}',
  params: z.object({ id: idSchema }),
  response: incidentSchema,
  errors: { 404: 'The incident is unknown or older than 30 days.', ...DATABASE_UNAVAILABLE },
} satisfies RouteDefinition;

const dateSchema = z.iso
  .date('must be an existing date as YYYY-MM-DD')
  .refine((date) => /^[12]/.test(date), 'must be in the years 1000 to 2999');

const recordingGapSchema = z
  .object({
    startedAt: z.iso.datetime().describe('The last successful poll before the gap.'),
    endedAt: z.iso.datetime().describe('The first successful poll after the gap.'),
  })
  .meta({ id: 'RecordingGap' });

export type RecordingGap = z.infer<typeof recordingGapSchema>;

export const getHistoryRoute = {
  operationId: 'getHistory',
  summary: "List a state's incidents of one Europe/Vienna day, newest first",
  method: 'get',
  path: '/history',
  query: z.object({ state: stateCodeParameterSchema, date: dateSchema }),
  response: z
    .object({
      recordedSince: z.iso.datetime().nullable().describe("The source's first successful poll."),
      recordingGaps: z
        .array(recordingGapSchema)
        .describe('Past outages of at least 10 minutes that overlap the day, oldest first.'),
      incidents: z.array(incidentSchema),
    })
    .meta({ id: 'History' }),
  cacheControl: SHARED_CACHE_CONTROL,
  errors: { 400: '`state` or `date` is invalid.', ...DATABASE_UNAVAILABLE },
} satisfies RouteDefinition;
