import type { Snapshot } from '@/store/snapshots';
import { MINUTE_MS } from './viennaTime';

const MAX_CURRENT_AGE_MS = 3 * MINUTE_MS;

export type FeedStatus =
  /** No snapshot; the first request is running. */
  | 'loading'
  /** No snapshot; the request failed. */
  | 'unavailable'
  /** A snapshot exists; the last request failed. */
  | 'offline'
  /** The snapshot is too old to count as current; no request has failed yet. */
  | 'outdated'
  | 'notConnected'
  | 'sourceDown'
  /** The only status in which an empty list means that nothing is reported. */
  | 'current';

/** Both arguments are device times. A clock that was set back makes data outdated as well. */
export function isOutdated(fetchedAtMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - fetchedAtMs) > MAX_CURRENT_AGE_MS;
}

export function getFeedStatus(
  snapshot: Pick<Snapshot, 'sourceConfigured' | 'sourceOk' | 'fetchedAt'> | null,
  hasRequestFailed: boolean,
  nowMs: number,
): FeedStatus {
  if (!snapshot) return hasRequestFailed ? 'unavailable' : 'loading';
  if (!snapshot.sourceConfigured) return 'notConnected';
  if (hasRequestFailed) return 'offline';
  if (isOutdated(Date.parse(snapshot.fetchedAt), nowMs)) return 'outdated';
  return snapshot.sourceOk ? 'current' : 'sourceDown';
}

/** The status of incidents from another request, such as a history day, given their state's status. */
export function combineFeedStatus(stateStatus: FeedStatus, hasRequestFailed: boolean): FeedStatus {
  if (hasRequestFailed || stateStatus === 'unavailable') return 'offline';
  return stateStatus === 'loading' ? 'current' : stateStatus;
}
