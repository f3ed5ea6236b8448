import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/components/ui/ToastProvider';
import type { Department } from '@/services/api';
import { playSelectionHaptic } from '@/services/haptics';
import {
  addFavorite,
  createFavorite,
  MAX_FAVORITE_COUNT,
  removeFavorite,
  selectFavorite,
  type Favorite,
} from '@/store/favorites';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

interface FavoriteToggle {
  isFavorite: boolean;
  /** Returns false, and says why, when the limit prevents it. */
  ensureFavorite: () => boolean;
  toggleFavorite: () => void;
}

export function useFavoriteToggle(department: Department): FavoriteToggle {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const favorite = useAppSelector((state) => selectFavorite(state, department.id));

  function addWithinLimit(newFavorite: Favorite): boolean {
    const isFavorite = dispatch(addFavorite(newFavorite));
    if (!isFavorite) {
      showToast({ message: t('departments.limitReached', { limit: MAX_FAVORITE_COUNT }) });
    }
    return isFavorite;
  }

  function removeWithUndo(removedFavorite: Favorite): void {
    dispatch(removeFavorite(department.id));
    showToast({
      message: t('departments.removed', { name: department.name }),
      action: { label: t('departments.undo'), onPress: () => addWithinLimit(removedFavorite) },
    });
  }

  const ensureFavorite = (): boolean => addWithinLimit(createFavorite(department));

  function toggleFavorite(): void {
    playSelectionHaptic();
    if (favorite) removeWithUndo(favorite);
    else ensureFavorite();
  }

  return { isFavorite: favorite !== undefined, ensureFavorite, toggleFavorite };
}
