import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { CardField } from '@/components/ui/CardField';
import { ExternalCardLink } from '@/components/ui/ExternalCardLink';
import { Section } from '@/components/ui/Section';
import { STATES } from '@/constants/states';
import { useToday } from '@/hooks/useClock';
import type { Incident } from '@/services/api';
import { formatTimestamp } from '@/utils/formatTime';

export function SourceSection({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { sourceName, sourceUrl } = STATES[incident.stateCode];
  const { sourceUpdatedAt, fetchedAt } = incident;
  return (
    <Section title={t('detail.source')}>
      <Card>
        <ExternalCardLink label={sourceName} url={sourceUrl} />
        <CardField
          label={t('detail.sourceUpdatedAt')}
          value={sourceUpdatedAt && formatTimestamp(t, sourceUpdatedAt, today)}
        />
        <CardField label={t('detail.fetchedAt')} value={formatTimestamp(t, fetchedAt, today)} />
      </Card>
    </Section>
  );
}
