import type { StoredIncident } from '../db/schema/incidents.js';
import type { ReportedIncident } from '../sources/adapter.js';
import type { PollTimes } from './alarmTime.js';

type Lifecycle = Pick<
  StoredIncident,
  'status' | 'endedAt' | 'endTimePrecision' | 'lastListedAt' | 'absentSince'
>;

/** A longer interval between successful polls is an outage, which is no evidence of absence. */
const MAX_COUNTED_INTERVAL_MS = 3 * 60_000;

const NO_TIMES = { endedAt: null, endTimePrecision: null, lastListedAt: null, absentSince: null };

/** Sources truncate end times to the minute, so an end can precede its alarm. */
function createEndedLifecycle(
  endedAt: Date | null,
  endTimePrecision: Lifecycle['endTimePrecision'],
  alarmAt: Date,
): Lifecycle {
  const endTime = endedAt && { endedAt: endedAt < alarmAt ? alarmAt : endedAt, endTimePrecision };
  return { status: 'ended', ...NO_TIMES, ...endTime };
}

/** The lifecycle of an incident that the poll lists. */
export function resolveListedLifecycle(
  reported: ReportedIncident,
  stored: StoredIncident | undefined,
  alarmAt: Date,
  { previousOkAt }: PollTimes,
): Lifecycle {
  if (reported.endedAt) return createEndedLifecycle(reported.endedAt, 'exact', alarmAt);
  if (reported.status === 'active' || !stored) return { status: reported.status, ...NO_TIMES };
  return stored.status === 'active'
    ? createEndedLifecycle(stored.lastListedAt ?? previousOkAt, 'last_seen', alarmAt)
    : createEndedLifecycle(stored.endedAt, stored.endTimePrecision, alarmAt);
}

function getAbsenceStart(
  { absentSince }: StoredIncident,
  { fetchedAt, previousOkAt }: PollTimes,
): Date {
  if (!absentSince || !previousOkAt) return fetchedAt;
  const outageMs = fetchedAt.getTime() - previousOkAt.getTime() - MAX_COUNTED_INTERVAL_MS;
  return new Date(absentSince.getTime() + Math.max(0, outageMs));
}

/** The lifecycle of an active incident that the poll omits. */
export function resolveAbsentLifecycle(
  stored: StoredIncident,
  gracePeriodMs: number,
  { fetchedAt, previousOkAt }: PollTimes,
): Lifecycle {
  const lastListedAt = stored.lastListedAt ?? previousOkAt;
  const absentSince = getAbsenceStart(stored, { fetchedAt, previousOkAt });
  return fetchedAt.getTime() - absentSince.getTime() >= gracePeriodMs
    ? createEndedLifecycle(lastListedAt, 'last_seen', stored.alarmAt)
    : { status: 'active', ...NO_TIMES, lastListedAt, absentSince };
}
