import { eq, lt, type SQL, sql } from 'drizzle-orm';
import { incidents, type StoredIncident } from '../db/schema/incidents.js';

const RETENTION_PERIOD_MS = 30 * 24 * 60 * 60_000;

export function getRetentionCutoff(now: Date): Date {
  return new Date(now.getTime() - RETENTION_PERIOD_MS);
}

/** An ended incident expires 30 days after its alarm. An active one never does. */
export function isExpired({ status, alarmAt }: StoredIncident, now: Date): boolean {
  return status === 'ended' && alarmAt < getRetentionCutoff(now);
}

/** `isExpired` as a query condition. */
export function matchExpired(now: Date): SQL {
  return sql`(${eq(incidents.status, 'ended')} and ${lt(incidents.alarmAt, getRetentionCutoff(now))})`;
}
