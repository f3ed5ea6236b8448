import { api, POLLING_OPTIONS, type StateCode } from '@/services/api';
import { getFeedStatus, type FeedStatus } from '@/utils/feedStatus';
import { useNow } from './useClock';

export interface StateActivity {
  status: FeedStatus;
  /** Meaningful only while `status` is `current`. */
  incidentCount: number;
}

/** Keeps the list of states up to date and returns a lookup of each state's status and count. */
export function useStateActivities(): (stateCode: StateCode) => StateActivity {
  const { states, hasRequestFailed, fetchedAtMs } = api.useGetStatesQuery(undefined, {
    ...POLLING_OPTIONS,
    // The start of a request changes none of these, so it causes no render.
    selectFromResult: ({ data, error, fulfilledTimeStamp = 0 }) => ({
      states: data?.states,
      hasRequestFailed: error !== undefined,
      fetchedAtMs: fulfilledTimeStamp,
    }),
  });
  const nowMs = useNow();
  const fetchedAt = new Date(fetchedAtMs).toISOString();
  return (stateCode) => {
    const state = states?.find(({ code }) => code === stateCode);
    return {
      status: getFeedStatus(state ? { ...state, fetchedAt } : null, hasRequestFailed, nowMs),
      incidentCount: state?.activeIncidentCount ?? 0,
    };
  };
}
