import type { StoredSource } from '../db/schema/sources.js';

const MAX_UNCHANGED_MINUTES = 30;

/** A timestamp in the future would make every later response look older than this one. */
export function capSourceTimestamp(sourceUpdatedAt: Date | null, fetchedAt: Date): Date | null {
  return sourceUpdatedAt && sourceUpdatedAt > fetchedAt ? fetchedAt : sourceUpdatedAt;
}

/** The first poll that returned `sourceUpdatedAt`. */
export function getSourceUpdateSeenAt(
  source: StoredSource,
  sourceUpdatedAt: Date,
  fetchedAt: Date,
): Date {
  const isUnchanged = sourceUpdatedAt.getTime() === source.sourceUpdatedAt?.getTime();
  return (isUnchanged && source.sourceUpdateSeenAt) || fetchedAt;
}

/** Returns why a response must be ignored because of its own timestamp, or null to accept it. */
export function findStalenessReason(
  source: StoredSource,
  sourceUpdatedAt: Date | null,
  fetchedAt: Date,
): string | null {
  if (!sourceUpdatedAt || !source.sourceUpdatedAt) return null;
  if (sourceUpdatedAt < source.sourceUpdatedAt) {
    return 'The response is older than the last accepted one';
  }
  const seenAt = getSourceUpdateSeenAt(source, sourceUpdatedAt, fetchedAt);
  return fetchedAt.getTime() - seenAt.getTime() >= MAX_UNCHANGED_MINUTES * 60_000
    ? `The timestamp of the response has not changed for ${MAX_UNCHANGED_MINUTES} minutes`
    : null;
}
