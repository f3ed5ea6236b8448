import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { EmptyState } from './EmptyState';

/** A failed request for which no saved data exists. */
export function LoadError({ onRetry }: { onRetry: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { isRefreshing, startRefresh } = useManualRefresh(onRetry);
  return (
    <EmptyState
      icon={WifiOff}
      message={t('feed.unavailable')}
      action={{ label: t(isRefreshing ? 'common.loading' : 'common.retry'), onPress: startRefresh }}
    />
  );
}
