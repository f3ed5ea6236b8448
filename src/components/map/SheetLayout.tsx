import { memo, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLayoutHeight } from '@/hooks/useLayoutSize';
import { SPACING } from '@/theme';
import { LazyMapWithSheet } from './lazyMapViews';
import type { MapScreenModel } from './mapScreenModel';
import { FeedStatusBar, MIN_STATUS_BAR_HEIGHT } from './overlays/FeedStatusBar';
import { DEFAULT_HANDLE_HEIGHT } from './sheet/SheetHandle';
import { StaticSheet } from './sheet/StaticSheet';
import { SHEET_INDEX, useSheetHeights } from './sheet/useSheetHeights';

/** The list in a sheet over the map. A static sheet shows it until the draggable one is in position. */
export const SheetLayout = memo(function SheetLayout(model: MapScreenModel): ReactNode {
  const { feed, manualRefresh } = model;
  const { background } = useMapPalette();
  const [topInset, measureStatusBar] = useLayoutHeight(MIN_STATUS_BAR_HEIGHT);
  const [handleHeight, onHandleLayout] = useLayoutHeight(DEFAULT_HANDLE_HEIGHT);
  const heights = useSheetHeights(feed, handleHeight, topInset);
  const [index, setIndex] = useState(SHEET_INDEX.resting);
  const [isDraggable, setIsDraggable] = useState(false);
  // With large text, the list also needs the status bar's room. Its title repeats the status.
  const canCoverStatusBar = useHasLargeText();
  const isStatusBarCovered = canCoverStatusBar && index === SHEET_INDEX.expanded;
  const expandedTop = (canCoverStatusBar ? 0 : topInset) + SPACING.xs;
  const sheetProps = { model, index, heights, expandedTop, onHandleLayout };

  const handleDraggableIndexChange = useCallback((nearestIndex: number) => {
    setIndex(nearestIndex);
    setIsDraggable(true);
  }, []);

  return (
    <View style={[styles.layout, { backgroundColor: background }]}>
      {!isStatusBarCovered && (
        <FeedStatusBar feed={feed} manualRefresh={manualRefresh} onLayout={measureStatusBar} />
      )}
      <LazyMapWithSheet
        {...sheetProps}
        topInset={topInset}
        hasContent={isDraggable}
        onIndexChange={handleDraggableIndexChange}
      />
      {!isDraggable && <StaticSheet {...sheetProps} onIndexChange={setIndex} />}
    </View>
  );
});

const styles = StyleSheet.create({ layout: { flex: 1, overflow: 'hidden' } });
