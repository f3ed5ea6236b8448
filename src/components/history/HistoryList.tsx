import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { SourceNote } from '@/components/feed/SourceNote';
import { IncidentRow } from '@/components/incident/IncidentRow';
import { ListGroupHeader } from '@/components/ui/ListGroupHeader';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SEARCH_SCROLL_PROPS } from '@/components/ui/SearchField';
import type { HistoryDay } from '@/hooks/useHistoryDay';
import { useOpenIncident } from '@/hooks/useOpenIncident';
import type { Incident } from '@/services/api';
import { CENTERED_CONTENT, SPACING } from '@/theme';
import { formatHourTitle, groupIncidentsByHour, type HourGroup } from '@/utils/hourGroups';
import { HistoryPlaceholder } from './HistoryPlaceholder';

interface HistoryListProps {
  day: HistoryDay;
  incidents: Incident[];
  today: string;
  header: ReactElement;
}

export function HistoryList({ day, incidents, today, header }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const openIncident = useOpenIncident();
  const listRef = useRef<SectionList<Incident, HourGroup>>(null);
  useScrollToTop(listRef);
  const hourGroups = useMemo(() => groupIncidentsByHour(incidents), [incidents]);
  const activeTag = day.feedStatus === 'current' ? 'current' : 'stale';
  return (
    <SectionList
      ref={listRef}
      sections={hourGroups}
      renderItem={({ item }) => (
        <IncidentRow incident={item} today={today} activeTag={activeTag} onPress={openIncident} />
      )}
      renderSectionHeader={({ section }) => (
        <ListGroupHeader
          title={formatHourTitle(t, section.hourStartMs)}
          detail={t('incident.count', { count: section.data.length })}
        />
      )}
      renderSectionFooter={() => <View style={styles.groupSpacer} />}
      stickySectionHeadersEnabled
      ListHeaderComponent={header}
      ListEmptyComponent={<HistoryPlaceholder day={day} />}
      ListFooterComponent={incidents.length > 0 ? <SourceNote stateCode={day.stateCode} /> : null}
      initialNumToRender={20}
      refreshControl={<PullToRefresh onRefresh={day.refresh} />}
      {...SEARCH_SCROLL_PROPS}
      contentContainerStyle={CENTERED_CONTENT}
    />
  );
}

const styles = StyleSheet.create({ groupSpacer: { height: SPACING.md } });
