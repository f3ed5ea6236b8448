import { and, eq, getTableColumns, gte, or, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.js';
import { matchAny, selectExcluded, selectRows } from '../db/queryFragments.js';
import { incidents, type StoredIncident } from '../db/schema/incidents.js';
import { createIncidentId } from '../incidents/incidentId.js';
import type { ReportedIncident } from '../sources/adapter.js';
import type { StateCode } from '../states/states.js';
import { getViennaDayStart } from '../time/vienna.js';

const EXCLUDED_COLUMNS = Object.fromEntries(
  Object.entries(getTableColumns(incidents))
    .filter(([, column]) => !column.primary)
    .map(([key, column]) => [key, selectExcluded(column)]),
);

/** Rows with a date alone have no id of their own and are matched against that day's incidents. */
function matchAlarmDates(reportedIncidents: ReportedIncident[]): SQL | undefined {
  const [earliestDate] = reportedIncidents
    .flatMap(({ alarmTime }) => (alarmTime.kind === 'date' ? alarmTime.date : []))
    .sort();
  return earliestDate ? gte(incidents.alarmAt, getViennaDayStart(earliestDate)) : undefined;
}

/** The state's active incidents and every stored one that `reportedIncidents` can refer to. */
export async function loadStoredIncidents(
  executor: QueryExecutor,
  stateCode: StateCode,
  reportedIncidents: ReportedIncident[],
): Promise<StoredIncident[]> {
  const ids = reportedIncidents.map(({ sourceId }) => createIncidentId(stateCode, sourceId));
  const isRelevant = or(
    eq(incidents.status, 'active'),
    matchAny(incidents.id, ids),
    matchAlarmDates(reportedIncidents),
  );
  return executor
    .select()
    .from(incidents)
    .where(and(eq(incidents.stateCode, stateCode), isRelevant));
}

export async function upsertIncidents(
  executor: QueryExecutor,
  rows: StoredIncident[],
): Promise<void> {
  if (rows.length === 0) return;
  await executor
    .insert(incidents)
    .select(selectRows(incidents, rows))
    .onConflictDoUpdate({ target: incidents.id, set: EXCLUDED_COLUMNS });
}
