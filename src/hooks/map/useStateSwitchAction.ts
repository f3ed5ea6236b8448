import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParamList } from '@/components/navigation/routes';
import type { ToastContent } from '@/components/ui/Toast';
import type { StateCode } from '@/services/api';

/** Returns a function that creates the toast action which switches the map to `stateCode`. */
export function useStateSwitchAction(): (stateCode: StateCode) => ToastContent['action'] {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Map'>>();
  return useCallback(
    (stateCode) => ({
      label: t('map.showState', { state: t(`common.states.${stateCode}`) }),
      onPress: () => navigation.navigate('Map', { stateCode }),
    }),
    [t, navigation],
  );
}
