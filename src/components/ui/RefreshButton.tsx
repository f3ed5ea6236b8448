import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManualRefresh } from '@/hooks/useManualRefresh';
import { IconButton } from './IconButton';

/** Pull-to-refresh does not exist in the browser and is hard to reach with a screen reader. */
export function RefreshButton({ isRefreshing, startRefresh }: ManualRefresh): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={RotateCw}
      label={t('common.refresh')}
      isBusy={isRefreshing}
      onPress={startRefresh}
    />
  );
}
