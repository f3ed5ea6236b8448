import type { ReportedIncident } from '../adapter.js';
import { deduplicateDepartments } from './departments.js';
import { getAlarmSortKey } from './publishedTime.js';

function mergeRows<Row extends ReportedIncident>(first: Row, second: Row): Row {
  const earliestRow =
    getAlarmSortKey(second.alarmTime) < getAlarmSortKey(first.alarmTime) ? second : first;
  const lastEndedRow = Number(second.endedAt) > Number(first.endedAt) ? second : first;
  const isActive = first.status === 'active' || second.status === 'active';
  return {
    ...earliestRow,
    status: isActive ? 'active' : 'ended',
    endedAt: isActive ? null : lastEndedRow.endedAt,
    departments:
      first.departments &&
      deduplicateDepartments([...first.departments, ...(second.departments ?? [])]),
  };
}

/**
 * Combines rows with one `sourceId` into one incident: the fields of the row with the earliest
 * alarm time, the departments of all rows, and active while any row is.
 */
export function mergeRepeatedIds<Row extends ReportedIncident>(rows: Row[]): Row[] {
  const incidents = new Map<string, Row>();
  for (const row of rows) {
    const incident = incidents.get(row.sourceId);
    incidents.set(row.sourceId, incident ? mergeRows(incident, row) : row);
  }
  return [...incidents.values()];
}
