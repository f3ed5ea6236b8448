import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { CardField } from '@/components/ui/CardField';
import { Section } from '@/components/ui/Section';
import { STATES } from '@/constants/states';
import type { Incident } from '@/services/api';

export function TypeSection({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const { type, typeCode, typeText, stateCode } = incident;
  const { publishesWording } = STATES[stateCode];
  return (
    <Section title={t('detail.report')}>
      <Card>
        <CardField label={t('detail.type')} value={t(`incident.type.${type}`)} />
        <CardField label={t('detail.wording')} value={publishesWording ? typeText : null} />
        <CardField label={t('detail.code')} value={typeCode} />
        {!publishesWording && typeCode !== null && (
          <CardField label={t('detail.codeMeaning')} value={typeText} />
        )}
      </Card>
    </Section>
  );
}
