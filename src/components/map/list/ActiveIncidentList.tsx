import type { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { IncidentRow } from '@/components/incident/IncidentRow';
import { ListGroupHeader } from '@/components/ui/ListGroupHeader';
import { useToday } from '@/hooks/useClock';
import { useManualRefresh } from '@/hooks/useManualRefresh';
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
  listComponent?: typeof FlatList | typeof BottomSheetFlatList;
  initialRowCount?: number;
}

export function ActiveIncidentList({
  listComponent: List = FlatList,
  initialRowCount = INITIAL_ROW_COUNT,
  ...model
}: ActiveIncidentListProps): ReactNode {
  const { t } = useTranslation();
  const { feed, list } = model;
  // Separate from the refresh button's state: on iOS, `refreshing` also scrolls the list.
  const pullRefresh = useManualRefresh(feed.refresh);
  const today = useToday();
  const openIncident = useOpenIncident();
  const items = useMemo(() => createListItems(list.incidents), [list.incidents]);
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
      initialNumToRender={initialRowCount}
      windowSize={RENDER_WINDOW_SIZE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      // On Android, the sheet's list ignores `refreshControl`.
      refreshing={pullRefresh.isRefreshing}
      onRefresh={HAS_PULL_TO_REFRESH ? pullRefresh.startRefresh : undefined}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.sm } });
