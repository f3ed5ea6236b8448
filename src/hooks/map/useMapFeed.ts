import { useCallback, useMemo } from 'react';
import { api, type StateCode } from '@/services/api';
import { useAppDispatch } from '@/store/hooks';
import { useStateFeed, type StateFeed } from '@/hooks/useStateFeed';

/** The feed of the Map screen, whose `refresh` also updates the counts of the other states. */
export function useMapFeed(stateCode: StateCode): StateFeed {
  const dispatch = useAppDispatch();
  const feed = useStateFeed(stateCode);
  const { incidents, omittedIncidentCount, lastOkAt, refresh: refreshIncidents } = feed;
  // However recent it is, a truncated snapshot cannot tell which districts have no incident.
  const status = feed.status === 'current' && omittedIncidentCount > 0 ? 'outdated' : feed.status;

  const refresh = useCallback(() => {
    dispatch(api.util.prefetch('getStates', undefined, { force: true }));
    return refreshIncidents();
  }, [dispatch, refreshIncidents]);

  return useMemo(
    () => ({ stateCode, status, incidents, omittedIncidentCount, lastOkAt, refresh }),
    [stateCode, status, incidents, omittedIncidentCount, lastOkAt, refresh],
  );
}
