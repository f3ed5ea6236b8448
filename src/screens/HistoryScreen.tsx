import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DaySelector } from '@/components/history/DaySelector';
import { HistoryList } from '@/components/history/HistoryList';
import { HistorySummary } from '@/components/history/HistorySummary';
import { LinkIntroduction } from '@/components/independence/LinkIntroduction';
import type { TabParamList } from '@/components/navigation/routes';
import { Screen } from '@/components/navigation/Screen';
import { StateChips } from '@/components/state/StateChips';
import { Columns } from '@/components/ui/Columns';
import { SearchField } from '@/components/ui/SearchField';
import { STATE_CODES } from '@/constants/states';
import { useToday } from '@/hooks/useClock';
import { useHistoryDay } from '@/hooks/useHistoryDay';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useAppSelector } from '@/store/hooks';
import { SPACING } from '@/theme';
import { isHistoryDate } from '@/utils/historyDays';
import { searchIncidents } from '@/utils/incidentSearch';

export function HistoryScreen({
  route: { params },
  navigation,
}: BottomTabScreenProps<TabParamList, 'History'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isWideLayout = useIsWideLayout();
  const lastStateCode = useAppSelector((state) => state.settings.lastStateCode);
  const stateCode =
    STATE_CODES.find((code) => code === String(params?.state).toUpperCase()) ?? lastStateCode;
  const date = isHistoryDate(params?.date, today) ? params.date : today;
  const day = useHistoryDay(stateCode, date);

  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const incidents = useMemo(
    () => searchIncidents(day.history?.incidents ?? [], deferredQuery),
    [day.history, deferredQuery],
  );

  const header = (
    <>
      <StateChips
        selectedStateCode={stateCode}
        onSelect={(state) => navigation.setParams({ state })}
      />
      <View style={styles.filters}>
        <LinkIntroduction />
        <Columns isStacked={!isWideLayout} gap={SPACING.md}>
          <DaySelector
            date={date}
            today={today}
            onChange={(selectedDate) =>
              navigation.setParams({ state: stateCode, date: selectedDate })
            }
          />
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('history.searchPlaceholder')}
          />
        </Columns>
        <HistorySummary day={day} matches={incidents} />
      </View>
    </>
  );

  return (
    <Screen title={t('common.tabs.History')} onRefresh={day.refresh}>
      <HistoryList day={day} incidents={incidents} today={today} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
