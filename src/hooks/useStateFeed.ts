import type { SubscriptionOptions } from '@reduxjs/toolkit/query/react';
import { api, POLLING_OPTIONS, type Incident, type StateCode } from '@/services/api';
import { useAppSelector } from '@/store/hooks';
import { getFeedStatus, type FeedStatus } from '@/utils/feedStatus';
import { useClock } from './useClock';
import { useVisiblePolling } from './useVisiblePolling';

const NO_INCIDENTS: Incident[] = [];

export interface StateFeed {
  stateCode: StateCode;
  status: FeedStatus;
  /** Active incidents, newest first. Unchanged incidents keep their identity across refreshes. */
  incidents: Incident[];
  /** Incidents that the source reported but that did not fit into device storage. */
  omittedIncidentCount: number;
  /** The server's last successful poll of the source. */
  lastOkAt: string | null;
  refresh: () => Promise<unknown>;
}

/** A state's active incidents from its snapshot, which this hook keeps up to date. */
export function useStateFeed(
  stateCode: StateCode,
  pollingOptions: SubscriptionOptions = POLLING_OPTIONS,
): StateFeed {
  const snapshot = useAppSelector((state) => state.snapshots[stateCode].snapshot);
  const { hasRequestFailed, refetch } = api.useGetStateIncidentsQuery(
    { code: stateCode },
    {
      ...pollingOptions,
      // Unlike `isError`, `error` persists while the next attempt is running.
      selectFromResult: ({ error }) => ({ hasRequestFailed: error !== undefined }),
    },
  );
  const status = useClock((nowMs) => getFeedStatus(snapshot, hasRequestFailed, nowMs));
  return {
    stateCode,
    status,
    incidents: snapshot?.incidents ?? NO_INCIDENTS,
    omittedIncidentCount: snapshot ? snapshot.reportedIncidentCount - snapshot.incidents.length : 0,
    lastOkAt: snapshot?.lastOkAt ?? null,
    refresh: refetch,
  };
}

/** Like `useStateFeed`, but requests nothing while the calling screen is hidden. */
export function useVisibleStateFeed(stateCode: StateCode): StateFeed {
  const pollingOptions = useVisiblePolling(api.endpoints.getStateIncidents, { code: stateCode });
  return useStateFeed(stateCode, pollingOptions);
}
