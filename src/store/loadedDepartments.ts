import { api, type Department } from '@/services/api';
import { selectFavorite } from './favorites';
import type { RootState } from './store';

function listSearchResults(state: RootState): Department[] {
  return api.util
    .selectCachedArgsForQuery(state, 'searchDepartments')
    .map((queryArg) => api.endpoints.searchDepartments.select(queryArg)(state))
    .flatMap(({ data }) => data?.departments ?? []);
}

function listSnapshotDepartments(state: RootState): Department[] {
  return Object.values(state.snapshots)
    .flatMap(({ snapshot }) => snapshot?.incidents ?? [])
    .flatMap(({ departments, stateCode }) =>
      departments.map(({ id, name }) => ({
        id,
        name,
        stateCode,
        municipality: null,
        districtId: null,
      })),
    );
}

/** What is known about a department without its own response. */
export function selectLoadedDepartment(
  state: RootState,
  departmentId: string,
): Department | undefined {
  const hasId = ({ id }: Department): boolean => id === departmentId;
  return (
    selectFavorite(state, departmentId)?.department ??
    listSearchResults(state).find(hasId) ??
    listSnapshotDepartments(state).find(hasId)
  );
}
