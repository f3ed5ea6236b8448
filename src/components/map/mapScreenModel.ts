import type { FilteredList } from '@/hooks/map/useListFilter';
import type { ManualRefresh } from '@/hooks/useManualRefresh';
import type { StateFeed } from '@/hooks/useStateFeed';

/** What the Map screen hands to its layout, and the layout to the map and the list. */
export interface MapScreenModel {
  feed: StateFeed;
  list: FilteredList;
  manualRefresh: ManualRefresh;
}
