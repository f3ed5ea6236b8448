import { createSelector } from '@reduxjs/toolkit';
import type { Department } from '@/services/api';
import { selectFavorites } from './favorites';
import type { RootState } from './store';

function getActivityRank(snapshots: RootState['snapshots'], { id, stateCode }: Department): number {
  const stateIncidents = snapshots[stateCode].snapshot?.incidents ?? [];
  const incidents = stateIncidents.filter(({ departmentIds }) => departmentIds.includes(id));
  if (incidents.some(({ isDrill }) => !isDrill)) return 0;
  return incidents.length > 0 ? 1 : 2;
}

/** Favorites with a reported incident, then those with a drill, then the rest; each by name. */
export const selectSortedFavoriteDepartments = createSelector(
  [selectFavorites, (state: RootState) => state.snapshots],
  (favorites, snapshots): Department[] => {
    const collator = new Intl.Collator('de');
    return favorites
      .map(({ department }) => ({ department, rank: getActivityRank(snapshots, department) }))
      .sort(
        (first, second) =>
          first.rank - second.rank ||
          collator.compare(first.department.name, second.department.name),
      )
      .map(({ department }) => department);
  },
);
