import { useNavigation } from '@react-navigation/native';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardField } from '@/components/ui/CardField';
import { CardLink } from '@/components/ui/CardLink';
import { Section } from '@/components/ui/Section';
import { STATES } from '@/constants/states';
import type { Incident } from '@/services/api';

export function DepartmentsSection({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departments, stateCode } = incident;
  return (
    <Section title={t('detail.departments')}>
      <Card>
        {departments.length === 0 && (
          <CardField label={t('detail.dispatchedDepartments')} value={null} />
        )}
        {departments.map(({ id, name }) => (
          <CardLink
            key={id}
            icon={Warehouse}
            label={name}
            onPress={() => navigation.navigate('Department', { departmentId: id })}
          />
        ))}
      </Card>
      {departments.length > 0 && STATES[stateCode].namesOneDepartment && (
        <AppText variant="caption" color="secondaryText">
          {t('detail.onlyOneDepartment')}
        </AppText>
      )}
    </Section>
  );
}
