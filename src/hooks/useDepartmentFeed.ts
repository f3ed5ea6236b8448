import type { Department } from '@/services/api';
import { useVisibleStateFeed, type StateFeed } from './useStateFeed';

/** Filters the state's feed on the device, so that no request reveals a favorite. */
export function useDepartmentFeed({ id, stateCode }: Department): StateFeed {
  const feed = useVisibleStateFeed(stateCode);
  const incidents = feed.incidents.filter(({ departmentIds }) => departmentIds.includes(id));
  return { ...feed, incidents };
}
