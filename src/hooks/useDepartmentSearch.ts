import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';
import { api, type DepartmentSearchResult } from '@/services/api';

export const MIN_QUERY_LENGTH = 2;

const DEBOUNCE_MS = 200;

interface DepartmentSearch {
  /** While the response for `query` is pending, the previous matches if there were any. */
  result: DepartmentSearchResult | undefined;
  isPending: boolean;
  refresh: () => Promise<unknown>;
}

/** `query` must be trimmed and have at least `MIN_QUERY_LENGTH` characters. */
export function useDepartmentSearch(query: string): DepartmentSearch {
  const [debouncedQuery, setDebouncedQuery] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [query]);

  const { data, currentData, error, refetch } = api.useSearchDepartmentsQuery(
    debouncedQuery === null ? skipToken : { q: debouncedQuery },
  );
  const isPending = debouncedQuery !== query || (!currentData && !error);
  const previousMatches = data?.departments.length ? data : undefined;
  return { result: isPending ? previousMatches : currentData, isPending, refresh: refetch };
}
