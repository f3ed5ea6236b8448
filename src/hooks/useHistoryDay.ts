import { api, POLLING_OPTIONS, type History, type StateCode } from '@/services/api';
import { combineFeedStatus, type FeedStatus } from '@/utils/feedStatus';
import { useStateFeed } from './useStateFeed';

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
  const feed = useStateFeed(stateCode);
  const { currentData, error, refetch } = api.useGetHistoryQuery(
    { state: stateCode, date },
    POLLING_OPTIONS,
  );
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
