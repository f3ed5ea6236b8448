import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import { useLayoutHeight } from '@/hooks/useLayoutSize';
import { createThemedStyles, SPACING } from '@/theme';
import { LazyMapPane } from './lazyMapViews';
import { ActiveIncidentList } from './list/ActiveIncidentList';
import { ClearFilterButton, ListSummary } from './list/ListSummary';
import type { MapScreenModel } from './mapScreenModel';
import { FeedStatusBar, MIN_STATUS_BAR_HEIGHT } from './overlays/FeedStatusBar';

/** The list as a panel beside the map. */
export const PanelLayout = memo(function PanelLayout(model: MapScreenModel): ReactNode {
  const styles = useStyles();
  const { background } = useMapPalette();
  const { feed, list, manualRefresh } = model;
  const [topInset, measureStatusBar] = useLayoutHeight(MIN_STATUS_BAR_HEIGHT);
  return (
    <View style={styles.layout}>
      <View testID="side-panel" style={styles.panel}>
        <View style={styles.header}>
          <ListSummary feed={feed} list={list} />
          <ClearFilterButton list={list} />
        </View>
        <ActiveIncidentList {...model} />
      </View>
      <View style={[styles.map, { backgroundColor: background }]}>
        <FeedStatusBar feed={feed} manualRefresh={manualRefresh} onLayout={measureStatusBar} />
        <LazyMapPane feed={feed} list={list} topInset={topInset} bottomInset={0} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  layout: { flex: 1, flexDirection: 'row' },
  panel: { width: '42%', maxWidth: 400, borderRightWidth: 1, borderRightColor: palette.divider },
  header: {
    minHeight: 61,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  map: { flex: 1 },
}));
