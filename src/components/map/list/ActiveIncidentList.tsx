import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { IncidentRow } from '@/components/incident/IncidentRow';
import { ListGroupHeader } from '@/components/ui/ListGroupHeader';
import { useToday } from '@/hooks/useClock';
import { useOpenIncident } from '@/hooks/useOpenIncident';
import { SPACING } from '@/theme';
import { getListFilterKey } from '@/utils/map/listFilter';
import { createListItems, type ListItem } from '@/utils/map/listItems';
import type { MapScreenModel } from '../mapScreenModel';
import { ListNotices } from './ListNotices';

const INITIAL_ROW_COUNT = 8;
/** In list heights. */
const RENDER_WINDOW_SIZE = 5;
/** A new incident shifts no row that is being read, but is shown if the list is at its top. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 10 };
/** The browser has no pull-to-refresh, and the sheet would ignore downward drags for it. */
const HAS_PULL_TO_REFRESH = Platform.OS !== 'web';

interface ActiveIncidentListProps extends MapScreenModel {
  isInSheet: boolean;
  maxItemCount?: number;
}

export function ActiveIncidentList({
  isInSheet,
  maxItemCount,
  ...model
}: ActiveIncidentListProps): ReactNode {
  const { t } = useTranslation();
  const { feed, list, manualRefresh } = model;
  const today = useToday();
  const openIncident = useOpenIncident();
  const items = useMemo(
    () => createListItems(list.incidents).slice(0, maxItemCount),
    [list.incidents, maxItemCount],
  );
  const activeTag = feed.status === 'current' ? undefined : 'stale';

  const renderItem = useCallback(
    ({ item }: { item: ListItem }): ReactElement =>
      'unassignedCount' in item ? (
        <ListGroupHeader
          title={t('map.list.unassigned')}
          detail={t('incident.count', { count: item.unassignedCount })}
        />
      ) : (
        <IncidentRow incident={item} today={today} activeTag={activeTag} onPress={openIncident} />
      ),
    [t, today, activeTag, openIncident],
  );

  const List = isInSheet ? BottomSheetFlatList : FlatList;
  return (
    <List
      // Another state or filter starts at the top; a refresh keeps the scroll position.
      key={`${feed.stateCode} ${getListFilterKey(list.filter)}`}
      testID="incident-list"
      role="region"
      aria-label={t('map.list.label')}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={<ListNotices {...model} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      refreshing={manualRefresh.isRefreshing}
      onRefresh={HAS_PULL_TO_REFRESH ? manualRefresh.startRefresh : undefined}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.sm } });
