import {
  and,
  arrayContains,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  lt,
  not,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { formatInstant, matchAny } from '../db/queryFragments.js';
import { departments } from '../db/schema/departments.js';
import { incidents } from '../db/schema/incidents.js';
import type { StateCode } from '../states/states.js';
import { getViennaDayEnd, getViennaDayStart } from '../time/vienna.js';
import { attachDepartments, type IncidentWithoutNames } from './attachDepartments.js';
import { matchExpired } from './retention.js';
import { type Incident, incidentSchema } from './schemas.js';

/** The columns that the API publishes, with its field names and time format. */
const PUBLISHED_FIELDS = Object.fromEntries(
  Object.entries(getTableColumns(incidents))
    .filter(([key]) => key in incidentSchema.shape)
    .map(([key, column]) => [
      key,
      (column.dataType === 'date' ? formatInstant(column) : sql`${column}`).as(key),
    ]),
);

async function loadDepartmentNames(
  database: Database,
  departmentIds: string[],
): Promise<Map<string, string>> {
  if (departmentIds.length === 0) return new Map();
  const rows = await database
    .select({ id: departments.id, name: departments.name })
    .from(departments)
    .where(matchAny(departments.id, [...new Set(departmentIds)]));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** The unexpired incidents that match all `conditions`, newest first. */
async function listIncidents(database: Database, ...conditions: SQL[]): Promise<Incident[]> {
  // `execute` skips Drizzle's mapping of each value, which these rows do not need.
  const { rows } = await database.execute<IncidentWithoutNames>(
    database
      .select(PUBLISHED_FIELDS)
      .from(incidents)
      .where(and(...conditions, not(matchExpired(new Date()))))
      .orderBy(desc(incidents.alarmAt), incidents.id),
  );
  const departmentIds = rows.flatMap((incident) => incident.departmentIds);
  const departmentNames = await loadDepartmentNames(database, departmentIds);
  return rows.map((incident) => attachDepartments(incident, departmentNames));
}

export function listIncidentsById(database: Database, ids: string[]): Promise<Incident[]> {
  return listIncidents(database, matchAny(incidents.id, ids));
}

export function listActiveIncidents(database: Database, stateCode: StateCode): Promise<Incident[]> {
  return listIncidents(
    database,
    eq(incidents.stateCode, stateCode),
    eq(incidents.status, 'active'),
  );
}

/** `date` is a Europe/Vienna day as `YYYY-MM-DD`. */
export function listIncidentsOfDay(
  database: Database,
  stateCode: StateCode,
  date: string,
): Promise<Incident[]> {
  return listIncidents(
    database,
    eq(incidents.stateCode, stateCode),
    gte(incidents.alarmAt, getViennaDayStart(date)),
    lt(incidents.alarmAt, getViennaDayEnd(date)),
  );
}

export function listDepartmentIncidents(
  database: Database,
  departmentId: string,
): Promise<Incident[]> {
  return listIncidents(database, arrayContains(incidents.departmentIds, [departmentId]));
}

export async function countActiveIncidents(database: Database): Promise<Map<StateCode, number>> {
  const rows = await database
    .select({ stateCode: incidents.stateCode, activeCount: count() })
    .from(incidents)
    .where(eq(incidents.status, 'active'))
    .groupBy(incidents.stateCode);
  return new Map(rows.map(({ stateCode, activeCount }) => [stateCode, activeCount]));
}
