import { useNavigation } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import type { StateCode } from '@/services/api';

/** Says that a state has no source and links to the screen that gives the reason. */
export function NotConnectedMessage({ stateCode }: { stateCode: StateCode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Unplug}
      message={t('feed.notConnected', { state: t(`common.statesAsObject.${stateCode}`) })}
      action={{ label: t('feed.openSources'), onPress: () => navigation.navigate('Sources') }}
    />
  );
}
