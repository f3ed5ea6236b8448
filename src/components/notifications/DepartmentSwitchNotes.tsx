import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { STATES } from '@/constants/states';
import type { Department } from '@/services/api';
import { useAppSelector } from '@/store/hooks';
import { selectResumedDepartmentCount } from '@/store/notifications/selectors';
import { NotificationProblems } from './NotificationProblems';
import { SwitchNote } from './SwitchNote';

/** Everything that stands under a department's notify switch. */
export function DepartmentSwitchNotes({ department }: { department: Department }): ReactNode {
  const { t } = useTranslation();
  const { id, stateCode } = department;
  const count = useAppSelector((state) => selectResumedDepartmentCount(state, id));
  return (
    <>
      {STATES[stateCode].alertsSupported ? (
        <>
          <NotificationProblems hasSettingsLink />
          {count > 0 && <SwitchNote text={t('notifications.resumesOthers', { count })} />}
        </>
      ) : (
        <AppText variant="small">{t('notifications.unavailable.state')}</AppText>
      )}
      <SwitchNote text={t('notifications.notAnAlarm')} />
      {stateCode === 'OO' && <SwitchNote text={t('notifications.uncertainDrills')} />}
    </>
  );
}
