import { z } from 'zod';
import {
  DATABASE_UNAVAILABLE,
  idSchema,
  RATE_LIMITED,
  type RouteDefinition,
} from '../http/routeDefinition.js';
import { incidentSchema } from '../incidents/schemas.js';
import { stateCodeSchema } from '../states/schemas.js';

const departmentSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    stateCode: stateCodeSchema,
    municipality: z.string().nullable().describe('Set only where it is certain.'),
    districtId: z
      .string()
      .nullable()
      .describe('Set only where it is certain. Distinguishes departments with equal names.'),
  })
  .meta({ id: 'Department' });

export type Department = z.infer<typeof departmentSchema>;

export const searchDepartmentsRoute = {
  operationId: 'searchDepartments',
  summary: 'Search departments, best match first',
  method: 'get',
  path: '/departments',
  query: z.object({ q: z.string().trim().normalize().min(2).max(100) }),
  response: z
    .object({
      departments: z.array(departmentSchema),
      hasMore: z.boolean().describe('More than the 50 listed departments match.'),
    })
    .meta({ id: 'DepartmentSearchResult' }),
  errors: { 400: '`q` is too short or too long.', ...RATE_LIMITED, ...DATABASE_UNAVAILABLE },
} satisfies RouteDefinition;

export const getDepartmentIncidentsRoute = {
  operationId: 'getDepartmentIncidents',
  summary: "List a department's incidents of the last 30 days, newest first",
  method: 'get',
  path: '/departments/{id}/incidents',
  params: z.object({ id: idSchema }),
  response: z
    .object({ department: departmentSchema, incidents: z.array(incidentSchema) })
    .meta({ id: 'DepartmentIncidents' }),
  errors: { 404: 'The department is unknown.', ...DATABASE_UNAVAILABLE },
} satisfies RouteDefinition;
