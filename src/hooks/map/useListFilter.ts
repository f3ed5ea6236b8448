import { useMemo, useState } from 'react';
import type { Incident, StateCode } from '@/services/api';
import { applyListFilter, type ListFilter } from '@/utils/map/listFilter';
import { useAndroidBack } from './useAndroidBack';

export interface FilteredList {
  filter: ListFilter | null;
  /** The incidents that pass `filter`. */
  incidents: Incident[];
  setFilter: (filter: ListFilter | null) => void;
}

/** The filter ends with a change of state, with Android's back button and with its cluster. */
export function useListFilter(stateCode: StateCode, allIncidents: Incident[]): FilteredList {
  const [filter, setFilter] = useState<ListFilter | null>(null);
  const [filterStateCode, setFilterStateCode] = useState(stateCode);
  const incidents = useMemo(() => applyListFilter(allIncidents, filter), [allIncidents, filter]);

  const hasClusterEnded = filter?.kind === 'cluster' && incidents.length === 0;
  if (filterStateCode !== stateCode || hasClusterEnded) {
    setFilterStateCode(stateCode);
    setFilter(null);
  }

  useAndroidBack(filter !== null, () => setFilter(null));

  return useMemo(() => ({ filter, incidents, setFilter }), [filter, incidents]);
}
