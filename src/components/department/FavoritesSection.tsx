import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupHeader } from '@/components/ui/ListGroupHeader';
import { STATE_CODES } from '@/constants/states';
import { selectSortedFavoriteDepartments } from '@/store/favoriteOrder';
import { MAX_FAVORITE_COUNT } from '@/store/favorites';
import { useAppSelector } from '@/store/hooks';
import { DepartmentGrid } from './DepartmentGrid';
import { FavoriteChips } from './FavoriteChips';
import { FavoriteRow } from './FavoriteRow';
import { StaleStateNote } from './StaleStateNote';

interface FavoritesSectionProps {
  /** Reduces the favorites to one row, which keeps the search results in view. */
  isCollapsed: boolean;
}

export const FavoritesSection = memo(function FavoritesSection({
  isCollapsed,
}: FavoritesSectionProps): ReactNode {
  const { t } = useTranslation();
  const departments = useAppSelector(selectSortedFavoriteDepartments);
  const favoriteCount = departments.length;
  const stateCodes = STATE_CODES.filter((code) =>
    departments.some(({ stateCode }) => stateCode === code),
  );

  function renderFavorites(): ReactNode {
    if (isCollapsed) return <FavoriteChips />;
    if (favoriteCount === 0) return <EmptyState icon={Star} message={t('departments.empty')} />;
    return (
      <>
        {stateCodes.map((stateCode) => (
          <StaleStateNote key={stateCode} stateCode={stateCode} />
        ))}
        <DepartmentGrid departments={departments} RowComponent={FavoriteRow} />
      </>
    );
  }

  return (
    <View testID="favorites">
      <ListGroupHeader
        title={t('departments.favorites')}
        detail={t('departments.favoriteCount', { favoriteCount, limit: MAX_FAVORITE_COUNT })}
      />
      {renderFavorites()}
    </View>
  );
});
