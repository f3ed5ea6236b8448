import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedBanner } from '@/components/feed/FeedBanner';
import { AppText } from '@/components/ui/AppText';
import type { HistoryDay } from '@/hooks/useHistoryDay';
import { formatTimestamp } from '@/utils/formatTime';
import { toViennaTime } from '@/utils/viennaTime';

interface HistorySummaryProps {
  day: HistoryDay;
  matchCount: number;
}

/** The number of listed incidents, and every reason why the day may be incomplete. */
export function HistorySummary({ day, matchCount }: HistorySummaryProps): ReactNode {
  const { t } = useTranslation();
  if (!day.history) return null;
  const { incidents, recordedSince } = day.history;
  const totalCount = incidents.length;
  const recordingDate = recordedSince === null ? '' : toViennaTime(recordedSince).date;
  // A source's first response can list incidents from before the day on which recording began.
  const isPartlyRecorded =
    day.date === recordingDate || (day.date < recordingDate && totalCount > 0);
  const showsBanner =
    day.feedStatus === 'notConnected' ? totalCount > 0 : day.feedStatus !== 'current';

  return (
    <>
      {showsBanner && <FeedBanner status={day.feedStatus} lastOkAt={day.lastOkAt} />}
      {totalCount > 0 && (
        <AppText variant="small" color="secondaryText" aria-live="polite">
          {matchCount === totalCount
            ? t('history.total', { count: totalCount })
            : t('history.matches', { matchCount, totalCount })}
        </AppText>
      )}
      {isPartlyRecorded && recordedSince !== null && (
        <AppText variant="small" color="secondaryText">
          {t('history.partlyRecorded', {
            time: formatTimestamp(t, recordedSince, day.date, 'inline'),
          })}
        </AppText>
      )}
    </>
  );
}
