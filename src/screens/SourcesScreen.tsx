import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SourceCard } from '@/components/about/SourceCard';
import { TextSection } from '@/components/about/TextSection';
import { Screen } from '@/components/navigation/Screen';
import { AppText } from '@/components/ui/AppText';
import { PageColumns } from '@/components/ui/PageColumns';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { STATE_CODES } from '@/constants/states';
import { useSourceStatuses } from '@/hooks/useSourceStatuses';

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const { states, isChecking, refresh } = useSourceStatuses();
  const sections = t('about.sources.sections', { returnObjects: true });
  const cards = STATE_CODES.map((stateCode) => (
    <SourceCard
      key={stateCode}
      stateCode={stateCode}
      status={states.find(({ code }) => code === stateCode)}
      isChecking={isChecking}
    />
  ));
  const firstColumnLength = Math.ceil(cards.length / 2);
  return (
    <Screen title={t('about.sources.title')} onRefresh={refresh}>
      <ScrollPage refreshControl={<PullToRefresh onRefresh={refresh} />}>
        <AppText>{t('about.sources.introduction')}</AppText>
        <PageColumns>
          <>{cards.slice(0, firstColumnLength)}</>
          <>
            {cards.slice(firstColumnLength)}
            <TextSection {...sections.uncovered} />
            <TextSection {...sections.locations} />
          </>
        </PageColumns>
      </ScrollPage>
    </Screen>
  );
}
