import { shallowEqual } from 'react-redux';
import { api, isNotFoundError, type Department, type Incident } from '@/services/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLoadedDepartment } from '@/store/loadedDepartments';
import { useVisiblePolling } from './useVisiblePolling';

export interface DepartmentResult {
  /** Available at once for a favorite, a search result or a department of a saved incident. */
  department: Department | undefined;
  /** The last 30 days, newest first. Undefined until the response has arrived. */
  incidents: Incident[] | undefined;
  isNotFound: boolean;
  hasRequestFailed: boolean;
  refresh: () => Promise<unknown>;
}

export function useDepartment(departmentId: string): DepartmentResult {
  const dispatch = useAppDispatch();
  const queryArg = { id: departmentId };
  const pollingOptions = useVisiblePolling(api.endpoints.getDepartmentIncidents, queryArg);
  const { currentData, error, refetch } = api.useGetDepartmentIncidentsQuery(
    queryArg,
    pollingOptions,
  );
  const department = useAppSelector(
    (state) => currentData?.department ?? selectLoadedDepartment(state, departmentId),
    shallowEqual,
  );
  const isNotFound = isNotFoundError(error);

  // The source status, which the banner shows, is in the state's response.
  function refreshDepartment(): Promise<unknown> {
    const code = department?.stateCode;
    if (code) dispatch(api.util.prefetch('getStateIncidents', { code }, { force: true }));
    return refetch();
  }

  return {
    department: isNotFound ? undefined : department,
    incidents: currentData?.incidents,
    isNotFound,
    hasRequestFailed: error !== undefined,
    refresh: refreshDepartment,
  };
}
