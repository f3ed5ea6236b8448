import type { StoredIncident } from '../db/schema/incidents.js';
import type { Department } from '../departments/schemas.js';
import { createIncidentId } from '../incidents/incidentId.js';
import { isNotifiable, type NotifiablePair } from '../push/notifiable.js';
import type { ReportedIncident } from '../sources/adapter.js';
import { SOURCE_ADAPTERS } from '../sources/adapters.js';
import type { StateCode } from '../states/states.js';
import { type PollTimes, resolveAlarmTime } from './alarmTime.js';
import { resolveAbsentLifecycle, resolveListedLifecycle } from './lifecycle.js';

export interface Poll extends PollTimes {
  stateCode: StateCode;
  sourceUpdatedAt: Date | null;
}

export interface Reconciliation {
  /** New and modified rows: listed incidents in feed order, then absent ones. */
  changedIncidents: StoredIncident[];
  /** The departments of the listed incidents, with repeats, oldest alarm first. */
  departments: Department[];
  /** The pairs that are notifiable for the first time. */
  notifiablePairs: NotifiablePair[];
}

type Column = keyof StoredIncident;

/** Columns that the API does not publish. Changing them does not advance `fetchedAt`. */
const INTERNAL_COLUMNS = new Set<Column>([
  'lastListedAt',
  'absentSince',
  'detailFetchedAt',
  'notifiedDepartmentIds',
]);

function isEqualValue(first: unknown, second: unknown): boolean {
  if (first instanceof Date && second instanceof Date) return first.getTime() === second.getTime();
  if (Array.isArray(first) && Array.isArray(second)) return first.join() === second.join();
  return first === second;
}

function listChangedColumns(incident: StoredIncident, stored?: StoredIncident): Column[] {
  const columns = Object.keys(incident) as Column[];
  return columns.filter((column) => !isEqualValue(incident[column], stored?.[column]));
}

/** Known departments retain their order, so a reordered response changes nothing. */
function mergeDepartmentIds(storedIds: string[], reported: Department[] | null): string[] {
  if (!reported) return storedIds;
  const reportedIds = reported.map(({ id }) => id);
  return [...new Set([...storedIds.filter((id) => reportedIds.includes(id)), ...reportedIds])];
}

function buildListedIncident(
  id: string,
  reported: ReportedIncident,
  stored: StoredIncident | undefined,
  poll: Poll,
): StoredIncident {
  const alarmTime = resolveAlarmTime(reported.alarmTime, stored, poll);
  const hasNewDetails = 'fetchDetails' in SOURCE_ADAPTERS[poll.stateCode] && reported.departments;
  const incident = {
    id,
    stateCode: poll.stateCode,
    sourceId: reported.sourceId,
    districtId: reported.districtId,
    municipality: reported.municipality,
    locationText: reported.locationText,
    type: reported.type,
    typeCode: reported.typeCode,
    typeText: reported.typeText,
    isDrill: reported.isDrill,
    isDrillUncertain: reported.isDrillUncertain,
    lat: reported.lat,
    lon: reported.lon,
    locationPrecision: reported.locationPrecision,
    ...alarmTime,
    ...resolveListedLifecycle(reported, stored, alarmTime.alarmAt, poll),
    departmentIds: mergeDepartmentIds(stored?.departmentIds ?? [], reported.departments),
    sourceUpdatedAt: (stored ?? poll).sourceUpdatedAt,
    fetchedAt: (stored ?? poll).fetchedAt,
    firstSeenAt: stored?.firstSeenAt ?? poll.fetchedAt,
    detailFetchedAt: hasNewDetails ? poll.fetchedAt : (stored?.detailFetchedAt ?? null),
  };
  const notifiableIds = isNotifiable(incident) ? incident.departmentIds : [];
  const notifiedIds = new Set([...(stored?.notifiedDepartmentIds ?? []), ...notifiableIds]);
  return { ...incident, notifiedDepartmentIds: [...notifiedIds] };
}

function listNewPairs(incident: StoredIncident, stored?: StoredIncident): NotifiablePair[] {
  return incident.notifiedDepartmentIds
    .filter((departmentId) => !stored?.notifiedDepartmentIds.includes(departmentId))
    .map((departmentId) => ({ incidentId: incident.id, departmentId }));
}

/** Returns the row to write, or no row if `incident` equals the stored one. */
function selectChange(
  incident: StoredIncident,
  stored: StoredIncident | undefined,
  { fetchedAt, sourceUpdatedAt }: Poll,
): StoredIncident[] {
  const changedColumns = listChangedColumns(incident, stored);
  if (changedColumns.length === 0) return [];
  if (changedColumns.every((column) => INTERNAL_COLUMNS.has(column))) return [incident];
  return [{ ...incident, fetchedAt, sourceUpdatedAt }];
}

/**
 * Pure. `storedIncidents` holds the state's active incidents and every stored incident that
 * `reportedIncidents` can refer to.
 */
export function reconcileFeed(
  reportedIncidents: ReportedIncident[],
  storedIncidents: StoredIncident[],
  poll: Poll,
): Reconciliation {
  const adapter = SOURCE_ADAPTERS[poll.stateCode];
  const storedById = new Map(storedIncidents.map((stored) => [stored.id, stored]));
  const reportedById = new Map(
    (adapter.assignSourceIds?.(reportedIncidents, storedIncidents) ?? reportedIncidents).map(
      (reported) => [createIncidentId(poll.stateCode, reported.sourceId), reported],
    ),
  );
  const listed = [...reportedById].map(([id, reported]) => ({
    incident: buildListedIncident(id, reported, storedById.get(id), poll),
    departments: reported.departments ?? [],
  }));
  const absentIncidents = storedIncidents
    .filter(({ id, status }) => status === 'active' && !reportedById.has(id))
    .map((stored) => ({
      ...stored,
      ...resolveAbsentLifecycle(stored, adapter.absenceGracePeriodMs, poll),
    }));
  const changedIncidents = [...listed.map(({ incident }) => incident), ...absentIncidents].flatMap(
    (incident) => selectChange(incident, storedById.get(incident.id), poll),
  );
  return {
    changedIncidents,
    departments: listed
      .toSorted((first, second) => +first.incident.alarmAt - +second.incident.alarmAt)
      .flatMap(({ departments }) => departments),
    notifiablePairs: changedIncidents.flatMap((incident) =>
      listNewPairs(incident, storedById.get(incident.id)),
    ),
  };
}
