import { api, type History, type StateCode } from '@/services/api';
import { combineFeedStatus, type FeedStatus } from '@/utils/feedStatus';
import { useVisibleStateFeed } from './useStateFeed';
import { useVisiblePolling } from './useVisiblePolling';

export interface HistoryDay {
  stateCode: StateCode;
  date: string;
  /** Undefined until the response for this state and date has arrived. */
  history: History | undefined;
  hasRequestFailed: boolean;
  feedStatus: FeedStatus;
  lastOkAt: string | null;
  refresh: () => Promise<unknown>;
}

export function useHistoryDay(stateCode: StateCode, date: string): HistoryDay {
  const feed = useVisibleStateFeed(stateCode);
  const queryArg = { state: stateCode, date };
  const pollingOptions = useVisiblePolling(api.endpoints.getHistory, queryArg);
  const { currentData, error, refetch } = api.useGetHistoryQuery(queryArg, pollingOptions);
  const hasRequestFailed = error !== undefined;
  return {
    stateCode,
    date,
    history: currentData,
    hasRequestFailed,
    feedStatus: combineFeedStatus(feed.status, hasRequestFailed),
    lastOkAt: feed.lastOkAt,
    refresh: () => Promise.all([refetch(), feed.refresh()]),
  };
}
