import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useToday } from '@/hooks/useClock';
import { api, type StateCode } from '@/services/api';
import { SPACING } from '@/theme';
import { formatTimestamp } from '@/utils/formatTime';
import { getEarliestHistoryDate } from '@/utils/historyDays';
import { toViennaTime } from '@/utils/viennaTime';

/** Says when recording began, if the server has recorded the state for less than 30 days. */
export function RecordingStartNote({ stateCode }: { stateCode: StateCode }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const earliestDate = getEarliestHistoryDate(today);
  // Only a history response carries `recordedSince`.
  const { currentData } = api.useGetHistoryQuery({ state: stateCode, date: earliestDate });
  const recordedSince = currentData?.recordedSince;
  if (!recordedSince || toViennaTime(recordedSince).date < earliestDate) return null;
  return (
    <AppText variant="small" color="secondaryText" style={styles.note}>
      {t('history.partlyRecorded', { time: formatTimestamp(t, recordedSince, today, 'inline') })}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xl, textAlign: 'center' } });
