import Bell from 'lucide-react-native/icons/bell';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DepartmentSwitchNotes } from '@/components/notifications/DepartmentSwitchNotes';
import { useNotificationSwitch } from '@/components/notifications/useNotificationSwitch';
import { Card } from '@/components/ui/Card';
import { CardSwitch } from '@/components/ui/CardSwitch';
import { STATES } from '@/constants/states';
import type { Department } from '@/services/api';
import { SPACING } from '@/theme';
import { useFavoriteToggle } from './useFavoriteToggle';

export function DepartmentSwitches({ department }: { department: Department }): ReactNode {
  const { t } = useTranslation();
  const { isFavorite, ensureFavorite, toggleFavorite } = useFavoriteToggle(department);
  const notifySwitch = useNotificationSwitch(department.id);

  function changeNotify(isOn: boolean): void {
    if (isOn && !ensureFavorite()) return;
    notifySwitch.onChange(isOn);
  }

  return (
    <View style={styles.container}>
      <Card>
        <CardSwitch
          icon={Star}
          label={t('departments.favorite')}
          isOn={isFavorite}
          onChange={toggleFavorite}
        />
        <CardSwitch
          icon={Bell}
          label={t('notifications.departmentSwitch')}
          isOn={notifySwitch.isOn}
          isDisabled={notifySwitch.isDisabled || !STATES[department.stateCode].alertsSupported}
          onChange={changeNotify}
        />
      </Card>
      <DepartmentSwitchNotes department={department} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
