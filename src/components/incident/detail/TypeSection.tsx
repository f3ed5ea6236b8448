import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { CardField } from '@/components/ui/CardField';
import { Section } from '@/components/ui/Section';
import { STATES } from '@/constants/states';
import type { Incident } from '@/services/api';
import { getSourceWording, hasPublishedType } from '@/utils/incidentLabels';

export function TypeSection({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const { type, typeCode, typeText, stateCode } = incident;
  const hasDerivedLabel =
    !STATES[stateCode].publishesWording && typeCode !== null && typeText !== typeCode;
  return (
    <Section title={t('detail.report')}>
      <Card>
        <CardField
          label={t('detail.type')}
          value={hasPublishedType(incident) ? t(`incident.type.${type}`) : null}
        />
        <CardField label={t('detail.wording')} value={getSourceWording(incident)} />
        <CardField label={t('detail.code')} value={typeCode} />
        {hasDerivedLabel && <CardField label={t('detail.codeMeaning')} value={typeText} />}
      </Card>
    </Section>
  );
}
