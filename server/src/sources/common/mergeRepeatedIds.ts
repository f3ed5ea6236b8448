import type { ReportedIncident } from '../adapter.js';
import { deduplicateDepartments } from './departments.js';
import { groupBy } from './groupBy.js';
import { getAlarmSortKey } from './publishedTime.js';

function countMissingFields(row: ReportedIncident): number {
  return Object.values(row).filter((value) => value === null).length;
}

/** By alarm time, then completeness. The last criterion makes the order of the feed irrelevant. */
function compareRows(first: ReportedIncident, second: ReportedIncident): number {
  return (
    getAlarmSortKey(first.alarmTime) - getAlarmSortKey(second.alarmTime) ||
    countMissingFields(first) - countMissingFields(second) ||
    JSON.stringify(first).localeCompare(JSON.stringify(second), 'de')
  );
}

function mergeRows<Row extends ReportedIncident>(rows: [Row, ...Row[]]): Row {
  const earliestRow = rows.reduce((earliest, row) =>
    compareRows(row, earliest) < 0 ? row : earliest,
  );
  const lastEndedRow = rows.reduce((last, row) =>
    Number(row.endedAt) > Number(last.endedAt) ? row : last,
  );
  const isActive = rows.some((row) => row.status === 'active');
  return {
    ...earliestRow,
    status: isActive ? 'active' : 'ended',
    endedAt: isActive ? null : lastEndedRow.endedAt,
    departments:
      earliestRow.departments &&
      deduplicateDepartments(rows.flatMap((row) => row.departments ?? [])),
  };
}

/**
 * Combines rows with one `sourceId` into one incident: the fields of the row with the earliest
 * alarm time, the departments of all rows, and active while any row is.
 */
export function mergeRepeatedIds<Row extends ReportedIncident>(rows: Row[]): Row[] {
  return [...groupBy(rows, (row) => row.sourceId).values()].map(mergeRows);
}
