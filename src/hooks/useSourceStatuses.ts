import { api, POLLING_OPTIONS, type State } from '@/services/api';
import { isOutdated } from '@/utils/feedStatus';
import { useClock } from './useClock';

interface SourceStatuses {
  /** Empty unless the last request succeeded recently: an old status says nothing about now. */
  states: State[];
  isChecking: boolean;
  refresh: () => Promise<unknown>;
}

export function useSourceStatuses(): SourceStatuses {
  const {
    data,
    error,
    fulfilledTimeStamp = 0,
    isFetching,
    refetch,
  } = api.useGetStatesQuery(undefined, POLLING_OPTIONS);
  const isResponseOutdated = useClock((nowMs) => isOutdated(fulfilledTimeStamp, nowMs));
  return {
    states: data && !error && !isResponseOutdated ? data.states : [],
    isChecking: isFetching && !error,
    refresh: refetch,
  };
}
