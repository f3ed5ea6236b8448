import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useAppTheme } from '@/theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  onRefresh: () => Promise<unknown>;
}

/** A themed `refreshControl`. Outside iOS, the scroll view passes it `style` and `children`. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactNode {
  const { palette } = useAppTheme();
  const { isRefreshing, startRefresh } = useManualRefresh(onRefresh);
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      tintColor={palette.icon}
      colors={[palette.accent]}
      progressBackgroundColor={palette.overlay}
      onRefresh={startRefresh}
    />
  );
}
