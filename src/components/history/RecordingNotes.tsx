import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import type { History } from '@/services/api';
import { formatTimestamp } from '@/utils/formatTime';
import { toViennaTime } from '@/utils/viennaTime';

interface RecordingNotesProps {
  history: History;
  date: string;
}

/** Names the parts of the day `date` that the server did not record. */
export function RecordingNotes({ history, date }: RecordingNotesProps): ReactNode {
  const { t } = useTranslation();
  const { incidents, recordedSince, recordingGaps } = history;
  const formatTime = (instant: string): string => formatTimestamp(t, instant, date, 'inline');

  const recordingDate = recordedSince === null ? '' : toViennaTime(recordedSince).date;
  // A source's first response can list incidents from before the day on which recording began.
  const isPartlyRecorded = date === recordingDate || (date < recordingDate && incidents.length > 0);
  const gapPeriods = recordingGaps.map(({ startedAt, endedAt }) =>
    t('history.gapPeriod', { start: formatTime(startedAt), end: formatTime(endedAt) }),
  );

  return (
    <>
      {isPartlyRecorded && recordedSince !== null && (
        <AppText variant="small" color="secondaryText">
          {t('history.partlyRecorded', { time: formatTime(recordedSince) })}
        </AppText>
      )}
      {gapPeriods.length > 0 && (
        <AppText variant="small" color="secondaryText">
          {t('history.gaps', { periods: gapPeriods.join(` ${t('history.gapConjunction')} `) })}
        </AppText>
      )}
    </>
  );
}
