import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeedBanner } from '@/components/feed/FeedBanner';
import { AppText } from '@/components/ui/AppText';
import { STATES } from '@/constants/states';
import type { HistoryDay } from '@/hooks/useHistoryDay';
import type { Incident } from '@/services/api';
import { SPACING } from '@/theme';
import { getDistrictName } from '@/utils/districts';
import { RecordingNotes } from './RecordingNotes';
import { TypeCounts } from './TypeCounts';

interface HistorySummaryProps {
  day: HistoryDay;
  /** The day's incidents that match the search text. */
  matches: Incident[];
}

/** The number of listed incidents, and every reason why the day may be incomplete. */
export function HistorySummary({ day, matches }: HistorySummaryProps): ReactNode {
  const { t } = useTranslation();
  if (!day.history) return null;
  const matchCount = matches.length;
  const totalCount = day.history.incidents.length;
  const { omittedDistrictId } = STATES[day.stateCode];
  const showsBanner =
    day.feedStatus === 'notConnected' ? totalCount > 0 : day.feedStatus !== 'current';

  return (
    <>
      {showsBanner && <FeedBanner status={day.feedStatus} lastOkAt={day.lastOkAt} />}
      {totalCount > 0 && (
        <View style={styles.counts}>
          <AppText variant="heading" aria-live="polite" style={styles.total}>
            {matchCount === totalCount
              ? t('history.total', { count: totalCount })
              : t('history.matches', { matchCount, totalCount })}
          </AppText>
          <TypeCounts incidents={matches} />
        </View>
      )}
      <RecordingNotes history={day.history} date={day.date} />
      {omittedDistrictId !== undefined && (
        <AppText variant="small" color="secondaryText">
          {t('map.list.omittedDistrict', { district: getDistrictName(omittedDistrictId) })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  total: { flexShrink: 1 },
});
