import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardField } from '@/components/ui/CardField';
import { Section } from '@/components/ui/Section';
import { STATES } from '@/constants/states';
import type { Incident } from '@/services/api';
import { DispatchedDepartmentRow } from './DispatchedDepartmentRow';

/** Why the source's list of departments may be incomplete, or null without a known reason. */
function formatCompletenessNote(t: TFunction, { departments, stateCode }: Incident): string | null {
  const { namesOneDepartment, listsDepartmentsSeparately } = STATES[stateCode];
  if (departments.length > 0) return namesOneDepartment ? t('detail.onlyOneDepartment') : null;
  return listsDepartmentsSeparately ? t('detail.departmentsSeparate') : null;
}

export function DepartmentsSection({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const { departments } = incident;
  const note = formatCompletenessNote(t, incident);
  return (
    <Section title={t('detail.departments')}>
      <Card>
        {departments.length === 0 && (
          <CardField label={t('detail.dispatchedDepartments')} value={null} />
        )}
        {departments.map((department) => (
          <DispatchedDepartmentRow
            key={department.id}
            department={department}
            isNameAmbiguous={departments.filter(({ name }) => name === department.name).length > 1}
          />
        ))}
      </Card>
      {note !== null && (
        <AppText variant="caption" color="secondaryText">
          {note}
        </AppText>
      )}
    </Section>
  );
}
