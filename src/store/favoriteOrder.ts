import { createSelector } from '@reduxjs/toolkit';
import type { Department } from '@/services/api';
import { selectFavorites } from './favorites';
import type { RootState } from './store';

/** Favorites with a reported incident other than a drill come first; ties are ordered by name. */
export const selectSortedFavoriteDepartments = createSelector(
  [selectFavorites, (state: RootState) => state.snapshots],
  (favorites, snapshots): Department[] => {
    const activeDepartmentIds = new Set(
      Object.values(snapshots)
        .flatMap(({ snapshot }) => snapshot?.incidents ?? [])
        .flatMap(({ isDrill, departmentIds }) => (isDrill ? [] : departmentIds)),
    );
    const getRank = ({ id }: Department): number => (activeDepartmentIds.has(id) ? 0 : 1);
    const collator = new Intl.Collator('de');
    return favorites
      .map(({ department }) => department)
      .sort(
        (first, second) =>
          getRank(first) - getRank(second) || collator.compare(first.name, second.name),
      );
  },
);
