import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSyncFailure } from '@/store/notifications/selectors';
import { syncSubscription } from '@/store/notifications/subscription';
import { WarningNotice } from './WarningNotice';

export function SyncFailureNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const syncFailure = useAppSelector(selectSyncFailure);
  const isSyncing = useAppSelector((state) => state.pushStatus.isSyncing);
  if (!syncFailure) return null;
  return (
    <WarningNotice
      message={t(`notifications.syncFailure.${syncFailure}`)}
      actionLabel={t(isSyncing ? 'notifications.syncing' : 'notifications.retryNow')}
      style={style}
      onAction={() => void dispatch(syncSubscription())}
    />
  );
}
