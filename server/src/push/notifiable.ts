import type { StoredIncident } from '../db/schema/incidents.js';
import { STATES } from '../states/states.js';

const MAX_FIRST_SEEN_DELAY_MS = 60 * 60_000;

export function isNotifiable(
  incident: Pick<StoredIncident, 'stateCode' | 'status' | 'isDrill' | 'alarmAt' | 'firstSeenAt'>,
): boolean {
  return (
    STATES[incident.stateCode].alertsSupported &&
    incident.status === 'active' &&
    !incident.isDrill &&
    incident.firstSeenAt.getTime() - incident.alarmAt.getTime() <= MAX_FIRST_SEEN_DELAY_MS
  );
}

export interface NotifiablePair {
  incidentId: string;
  departmentId: string;
}
