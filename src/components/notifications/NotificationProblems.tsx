import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { useAppSelector } from '@/store/hooks';
import { selectIsPermissionMissing } from '@/store/notifications/selectors';
import { SyncFailureNotice } from './SyncFailureNotice';
import { useUnavailableReason } from './useNotificationSwitch';
import { useOpenSystemSettings } from './useOpenSystemSettings';
import { WarningNotice } from './WarningNotice';

interface NotificationProblemsProps {
  /** False where the screen has its own link to the system settings. */
  hasSettingsLink: boolean;
}

/** Says why a switch cannot be turned on, or why its position may not be in effect. */
export function NotificationProblems({ hasSettingsLink }: NotificationProblemsProps): ReactNode {
  const { t } = useTranslation();
  const unavailableReason = useUnavailableReason();
  const isPermissionMissing = useAppSelector(selectIsPermissionMissing);
  const openSystemSettings = useOpenSystemSettings();
  return (
    <>
      {unavailableReason && (
        <AppText variant="small">{t(`notifications.unavailable.${unavailableReason}`)}</AppText>
      )}
      {!unavailableReason && isPermissionMissing && (
        <WarningNotice
          message={t('notifications.permissionHint')}
          actionLabel={t('common.openSystemSettings')}
          onAction={hasSettingsLink ? openSystemSettings : null}
        />
      )}
      <SyncFailureNotice />
    </>
  );
}
