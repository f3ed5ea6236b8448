import type { Incident } from '@/services/api';

export interface IncidentDuration {
  durationMs: number;
  /** The start or the end was observed by polling, so the incident may have lasted longer. */
  isLowerBound: boolean;
}

/**
 * Null when the start or the end is unknown.
 * @param activeUntilMs The latest time at which an active incident is known to have been active.
 */
export function getIncidentDuration(
  incident: Incident,
  activeUntilMs: number,
): IncidentDuration | null {
  const { status, alarmAt, alarmTimePrecision, endedAt, endTimePrecision } = incident;
  if (alarmTimePrecision === 'date' || (status === 'ended' && endedAt === null)) return null;
  const endMs = endedAt === null ? activeUntilMs : Date.parse(endedAt);
  return {
    durationMs: Math.max(0, endMs - Date.parse(alarmAt)),
    isLowerBound: alarmTimePrecision === 'first_seen' || endTimePrecision === 'last_seen',
  };
}
