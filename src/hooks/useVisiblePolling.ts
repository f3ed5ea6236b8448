import { useIsFocused } from '@react-navigation/native';
import type {
  StartQueryActionCreatorOptions,
  SubscriptionOptions,
} from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent } from 'react';
import { POLLING_OPTIONS } from '@/services/api';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/store';

// Unlike `skip`, these options keep the data, and with it the screen's scroll position.
const PAUSED_OPTIONS = { pollingInterval: 0, refetchOnFocus: false, refetchOnReconnect: false };
const POLLING_INTERVAL_SECONDS = POLLING_OPTIONS.pollingInterval / 1000;

interface QueryEndpoint<QueryArg> {
  initiate: (queryArg: QueryArg, options: StartQueryActionCreatorOptions) => AppThunk<unknown>;
}

/**
 * Options for a query of `endpoint` that polls only while the calling screen is visible.
 * A poll that became due while the screen was hidden runs when it reappears.
 */
export function useVisiblePolling<QueryArg>(
  endpoint: QueryEndpoint<QueryArg>,
  queryArg: QueryArg,
): SubscriptionOptions {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const runDuePoll = useEffectEvent(() =>
    dispatch(
      endpoint.initiate(queryArg, { subscribe: false, forceRefetch: POLLING_INTERVAL_SECONDS }),
    ),
  );

  useEffect(() => {
    if (isFocused) runDuePoll();
  }, [isFocused]);

  return isFocused ? POLLING_OPTIONS : PAUSED_OPTIONS;
}
