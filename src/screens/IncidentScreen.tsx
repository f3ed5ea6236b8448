import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IncidentDetail } from '@/components/incident/detail/IncidentDetail';
import { LinkIntroduction } from '@/components/independence/LinkIntroduction';
import { NotFoundMessage } from '@/components/navigation/NotFoundMessage';
import type { RootScreenProps } from '@/components/navigation/routes';
import { Screen } from '@/components/navigation/Screen';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { LoadError } from '@/components/ui/LoadError';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { ShareButton } from '@/components/ui/ShareButton';
import { useIncident } from '@/hooks/useIncident';
import { formatIncidentSummary } from '@/utils/incidentLabels';

export function IncidentScreen({ route }: RootScreenProps<'Incident'>): ReactNode {
  const { t } = useTranslation();
  const { incidentId } = route.params;
  const { incident, isNotFound, hasRequestFailed, refresh } = useIncident(incidentId);
  const summary = incident && formatIncidentSummary(t, incident);

  function renderContent(): ReactNode {
    if (incident) return <IncidentDetail incident={incident} hasRequestFailed={hasRequestFailed} />;
    if (isNotFound)
      return <NotFoundMessage title={t('detail.notFound')} message={t('detail.notFoundMessage')} />;
    return hasRequestFailed ? <LoadError onRetry={refresh} /> : <DetailSkeleton />;
  }

  return (
    <Screen
      title={t('detail.title')}
      pageTitle={summary}
      actions={
        summary !== undefined && <ShareButton summary={summary} path={`/incident/${incidentId}`} />
      }
      onRefresh={incident && refresh}
    >
      <ScrollPage key={incidentId} refreshControl={<PullToRefresh onRefresh={refresh} />}>
        <LinkIntroduction />
        {renderContent()}
      </ScrollPage>
    </Screen>
  );
}
