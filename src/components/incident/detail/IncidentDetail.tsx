import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedBanner } from '@/components/feed/FeedBanner';
import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { STATES } from '@/constants/states';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useVisibleStateFeed } from '@/hooks/useStateFeed';
import type { Incident } from '@/services/api';
import { SPACING } from '@/theme';
import { combineFeedStatus } from '@/utils/feedStatus';
import { DepartmentsSection } from './DepartmentsSection';
import { IncidentHeader } from './IncidentHeader';
import { IncidentTimes } from './IncidentTimes';
import { LocationSection } from './LocationSection';
import { SourceSection } from './SourceSection';
import { TypeSection } from './TypeSection';

interface IncidentDetailProps {
  incident: Incident;
  hasRequestFailed: boolean;
}

export function IncidentDetail({ incident, hasRequestFailed }: IncidentDetailProps): ReactNode {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const feed = useVisibleStateFeed(incident.stateCode);
  const status = combineFeedStatus(feed.status, hasRequestFailed);
  const isCurrent = status === 'current';
  const isListed = feed.incidents.some(({ id }) => id === incident.id);
  const lastConfirmedAt = isListed && feed.lastOkAt !== null ? feed.lastOkAt : incident.fetchedAt;

  return (
    <>
      {!isCurrent && <FeedBanner status={status} lastOkAt={feed.lastOkAt} />}
      <IncidentHeader incident={incident} isCurrent={isCurrent} />
      <Columns isStacked={!isWideLayout} gap={SPACING.xl}>
        <>
          <IncidentTimes incident={incident} lastConfirmedAt={isCurrent ? null : lastConfirmedAt} />
          <LocationSection incident={incident} />
        </>
        <>
          <DepartmentsSection incident={incident} />
          <TypeSection incident={incident} />
          <SourceSection incident={incident} />
        </>
      </Columns>
      <AppText variant="small" color="secondaryText">
        {t('detail.disclaimer', { source: STATES[incident.stateCode].sourceName })}
      </AppText>
    </>
  );
}
