import { useCallback } from 'react';
import { api, type StateCode } from '@/services/api';
import { useAppDispatch } from '@/store/hooks';
import { useStateFeed, type StateFeed } from './useStateFeed';

/** The feed of the Map screen, whose `refresh` also updates the counts of the other states. */
export function useMapFeed(stateCode: StateCode): StateFeed {
  const dispatch = useAppDispatch();
  const { refresh: refreshIncidents, ...feed } = useStateFeed(stateCode);

  const refresh = useCallback(() => {
    dispatch(api.util.prefetch('getStates', undefined, { force: true }));
    return refreshIncidents();
  }, [dispatch, refreshIncidents]);

  // However recent it is, a truncated snapshot cannot tell which districts have no incident.
  const isTruncated = feed.status === 'current' && feed.omittedIncidentCount > 0;
  return { ...feed, status: isTruncated ? 'outdated' : feed.status, refresh };
}
