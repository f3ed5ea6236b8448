import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import type { Department } from '@/services/api';
import { useFavoriteToggle } from './useFavoriteToggle';

export function FavoriteButton({ department }: { department: Department }): ReactNode {
  const { t } = useTranslation();
  const { isFavorite, toggleFavorite } = useFavoriteToggle(department);
  const labelKey = isFavorite ? 'departments.removeFavorite' : 'departments.addFavorite';
  return (
    <IconButton
      icon={Star}
      color={isFavorite ? 'favorite' : 'icon'}
      isFilled={isFavorite}
      label={t(labelKey, { name: department.name })}
      onPress={toggleFavorite}
    />
  );
}
