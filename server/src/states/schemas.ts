import { z } from 'zod';
import {
  DATABASE_UNAVAILABLE,
  SHARED_CACHE_CONTROL,
  type RouteDefinition,
} from '../http/routeDefinition.js';
import { STATE_CODES } from './states.js';

export const stateCodeSchema = z.enum(STATE_CODES).meta({ id: 'StateCode' });

/** A state code as a request parameter, in any letter case. */
export const stateCodeParameterSchema = z
  .string()
  .toUpperCase()
  .pipe(z.enum(STATE_CODES))
  .meta({ enum: [...STATE_CODES] });

export const sourceStatusSchema = z.object({
  sourceConfigured: z.boolean().describe('False when no source is connected for the state.'),
  sourceOk: z
    .boolean()
    .describe('False after a failed poll, and when `lastOkAt` is over three minutes old.'),
  lastOkAt: z.iso.datetime().nullable().describe('Time of the last successful poll.'),
});

export type SourceStatus = z.infer<typeof sourceStatusSchema>;

const stateSchema = z
  .object({
    code: stateCodeSchema,
    name: z.string(),
    alertsSupported: z.boolean(),
    sourceName: z.string(),
    sourceUrl: z.url(),
    ...sourceStatusSchema.shape,
    activeIncidentCount: z.int().describe('Current only while `sourceOk` is true.'),
  })
  .meta({ id: 'State' });

export const getStatesRoute = {
  operationId: 'getStates',
  summary: 'List the covered states with their source status',
  method: 'get',
  path: '/states',
  response: z.object({ states: z.array(stateSchema) }).meta({ id: 'StateList' }),
  cacheControl: SHARED_CACHE_CONTROL,
  errors: DATABASE_UNAVAILABLE,
} satisfies RouteDefinition;
