import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardField } from '@/components/ui/CardField';
import { CardLink } from '@/components/ui/CardLink';
import { CardSwitch } from '@/components/ui/CardSwitch';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { MASTER_SWITCH_ID } from '@/store/notifications/pushStatus';
import { selectIsSuspended, selectPermission } from '@/store/notifications/selectors';
import { selectNotifyDepartmentIds } from '@/store/notifications/subscription';
import { NotificationProblems } from './NotificationProblems';
import { SwitchNote } from './SwitchNote';
import { useNotificationSwitch } from './useNotificationSwitch';
import { useOpenSystemSettings } from './useOpenSystemSettings';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { availability } = useServices().push;
  const masterSwitch = useNotificationSwitch(MASTER_SWITCH_ID);
  const permission = useAppSelector(selectPermission);
  const isSuspended = useAppSelector((state) => selectIsSuspended(state, availability));
  const departmentCount = useAppSelector(selectNotifyDepartmentIds).length;
  const openSystemSettings = useOpenSystemSettings();
  const isAvailable = !masterSwitch.isDisabled;

  return (
    <Section title={t('notifications.title')}>
      <Card>
        <CardSwitch icon={Bell} label={t('notifications.masterSwitch')} {...masterSwitch} />
        {masterSwitch.isOn && (
          <CardLink
            icon={Warehouse}
            label={t('notifications.departmentCount', { count: departmentCount })}
            description={departmentCount === 0 ? t('notifications.selectionHint') : undefined}
            onPress={() => navigation.navigate('Tabs', { screen: 'Departments' })}
          />
        )}
        {isAvailable && permission && (
          <CardField
            label={t('notifications.permission.label')}
            value={t(`notifications.permission.${permission}`)}
          />
        )}
        {isAvailable && openSystemSettings && (
          <CardLink
            icon={Smartphone}
            label={t('common.openSystemSettings')}
            accessory={<Icon icon={ExternalLink} size={18} />}
            onPress={openSystemSettings}
          />
        )}
      </Card>
      <NotificationProblems hasSettingsLink={false} />
      <SwitchNote text={t('notifications.notAnAlarm')} />
      {isSuspended && (
        <>
          <SwitchNote text={t('notifications.suspended')} />
          <Button label={t('notifications.optOut')} onPress={() => masterSwitch.onChange(false)} />
        </>
      )}
    </Section>
  );
}
