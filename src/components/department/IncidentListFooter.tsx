import CalendarOff from 'lucide-react-native/icons/calendar-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotConnectedMessage } from '@/components/feed/NotConnectedMessage';
import { SourceNote } from '@/components/feed/SourceNote';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { LoadError } from '@/components/ui/LoadError';
import type { DepartmentResult } from '@/hooks/useDepartment';
import type { StateFeed } from '@/hooks/useStateFeed';
import { RecordingStartNote } from './RecordingStartNote';

interface IncidentListFooterProps {
  result: DepartmentResult;
  feed: StateFeed;
}

/** Explains why a department's list is empty, or why it may be incomplete. */
export function IncidentListFooter({ result, feed }: IncidentListFooterProps): ReactNode {
  const { t } = useTranslation();
  const { incidents, hasRequestFailed, refresh } = result;

  if (!incidents) {
    if (!hasRequestFailed) return <ListSkeleton />;
    if (feed.incidents.length === 0) return <LoadError onRetry={refresh} />;
    const action = { label: t('common.retry'), onPress: () => void refresh() };
    return <EmptyState icon={WifiOff} message={t('departments.incompleteList')} action={action} />;
  }
  if (incidents.length > 0) return <SourceNote stateCode={feed.stateCode} />;
  if (feed.status === 'notConnected') {
    return <NotConnectedMessage stateCode={feed.stateCode} />;
  }
  const hasNeverHadData = feed.status === 'sourceDown' && feed.lastOkAt === null;
  const message = t(hasNeverHadData ? 'feed.noCurrentData' : 'departments.noIncidents');
  return (
    <>
      <EmptyState icon={CalendarOff} message={message} />
      <RecordingStartNote stateCode={feed.stateCode} />
    </>
  );
}
