import { shallowEqual } from 'react-redux';
import {
  api,
  isNotFoundError,
  POLLING_OPTIONS,
  type Department,
  type Incident,
} from '@/services/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLoadedDepartment } from '@/store/loadedDepartments';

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
  const { currentData, error, refetch } = api.useGetDepartmentIncidentsQuery(
    { id: departmentId },
    POLLING_OPTIONS,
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
