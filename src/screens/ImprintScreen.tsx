import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OperatorImprint } from '@/components/about/OperatorImprint';
import { TextSection } from '@/components/about/TextSection';
import { Screen } from '@/components/navigation/Screen';
import { PageColumns } from '@/components/ui/PageColumns';
import { ScrollPage } from '@/components/ui/ScrollPage';

export function ImprintScreen(): ReactNode {
  const { t } = useTranslation();
  const { title, operator, purpose, contact } = t('about.imprint', { returnObjects: true });
  return (
    <Screen title={title}>
      <ScrollPage>
        <PageColumns>
          <TextSection title={operator}>
            <OperatorImprint />
          </TextSection>
          <>
            <TextSection title={purpose} text={t('independence.statement')} />
            <TextSection {...contact} />
          </>
        </PageColumns>
      </ScrollPage>
    </Screen>
  );
}
