import CalendarOff from 'lucide-react-native/icons/calendar-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotConnectedMessage } from '@/components/feed/NotConnectedMessage';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { LoadError } from '@/components/ui/LoadError';
import type { HistoryDay } from '@/hooks/useHistoryDay';
import { toViennaTime } from '@/utils/viennaTime';

function wasDayRecorded({ date, history, feedStatus, lastOkAt }: HistoryDay): boolean {
  if (!history?.recordedSince || date < toViennaTime(history.recordedSince).date) return false;
  const isAfterLastData =
    feedStatus === 'sourceDown' && lastOkAt !== null && date > toViennaTime(lastOkAt).date;
  const isWithinGap = history.recordingGaps.some(
    ({ startedAt, endedAt }) =>
      toViennaTime(startedAt).date < date && date < toViennaTime(endedAt).date,
  );
  return !isAfterLastData && !isWithinGap;
}

/** Explains why a history day lists no incident. */
export function HistoryPlaceholder({ day }: { day: HistoryDay }): ReactNode {
  const { t } = useTranslation();
  if (!day.history)
    return day.hasRequestFailed ? <LoadError onRetry={day.refresh} /> : <ListSkeleton />;

  const hasIncidents = day.history.incidents.length > 0;
  if (!hasIncidents && day.feedStatus === 'notConnected') {
    return <NotConnectedMessage stateCode={day.stateCode} />;
  }
  if (!hasIncidents && !wasDayRecorded(day))
    return <EmptyState icon={CalendarOff} message={t('history.notRecorded')} />;
  return <EmptyState icon={SearchX} message={t('history.empty')} />;
}
