import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppSelector } from '@/store/hooks';

/** Says that a link's target does not exist and offers the map instead. */
export function NotFoundMessage({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stateCode = useAppSelector((state) => state.settings.lastStateCode);

  function openMap(): void {
    navigation.navigate('Tabs', { screen: 'Map', params: { stateCode } }, { pop: true });
  }

  return (
    <EmptyState
      icon={SearchX}
      title={title}
      message={message}
      action={{ label: t('common.openMap'), onPress: openMap }}
    />
  );
}
