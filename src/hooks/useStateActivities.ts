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
  const { data, error, fulfilledTimeStamp = 0 } = api.useGetStatesQuery(undefined, POLLING_OPTIONS);
  const nowMs = useNow();
  const fetchedAt = new Date(fulfilledTimeStamp).toISOString();
  return (stateCode) => {
    const state = data?.states.find(({ code }) => code === stateCode);
    return {
      status: getFeedStatus(state ? { ...state, fetchedAt } : null, error !== undefined, nowMs),
      incidentCount: state?.activeIncidentCount ?? 0,
    };
  };
}
