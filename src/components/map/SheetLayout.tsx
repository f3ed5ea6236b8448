import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type FocusEvent } from 'react-native';
import { useLayoutHeight } from '@/hooks/useLayoutSize';
import { SHEET_INDEX, useSheetHeights } from '@/hooks/useSheetHeights';
import { SPACING } from '@/theme';
import { DeferredMap } from './DeferredMap';
import { isKeyboardFocus } from './desktopInput';
import { IncidentSheet } from './list/IncidentSheet';
import { DEFAULT_HANDLE_HEIGHT } from './list/SheetHandle';
import { useSheetControl } from './list/useSheetControl';
import type { MapScreenModel } from './mapScreenModel';
import { FeedStatusBar, MIN_STATUS_BAR_HEIGHT } from './overlays/FeedStatusBar';

/** The list in a sheet over the map. It precedes the map in the keyboard's order. */
export const SheetLayout = memo(function SheetLayout(model: MapScreenModel): ReactNode {
  const { feed, list, manualRefresh } = model;
  const sheet = useSheetControl();
  const isFocused = useIsFocused();
  const [topInset, measureStatusBar] = useLayoutHeight(MIN_STATUS_BAR_HEIGHT);
  const [handleHeight, measureHandle] = useLayoutHeight(DEFAULT_HANDLE_HEIGHT);
  const heights = useSheetHeights(feed, handleHeight, topInset);
  const [hasSheetAppeared, setHasSheetAppeared] = useState(false);
  const isCollapsed = sheet.index === SHEET_INDEX.collapsed;
  const isExpanded = sheet.index === SHEET_INDEX.expanded;

  function revealFocusedMap(event: FocusEvent): void {
    if (isExpanded && isKeyboardFocus(event)) sheet.snapToIndex(SHEET_INDEX.resting);
  }

  // In the browser, a hidden screen has a height of 0, at which the sheet loses its index. Only the
  // expanded sheet keeps it, and with it the list's scroll position.
  const isSheetMounted = Platform.OS !== 'web' || isFocused || isExpanded;
  return (
    <View style={styles.layout}>
      <FeedStatusBar feed={feed} manualRefresh={manualRefresh} onLayout={measureStatusBar} />
      {isSheetMounted && (
        <IncidentSheet
          model={model}
          control={sheet}
          heights={heights}
          topInset={topInset + SPACING.xs}

          onPositioned={() => setHasSheetAppeared(true)}
          onHandleLayout={measureHandle}
        />
      )}
      <DeferredMap
        isListVisible={hasSheetAppeared}
        feed={feed}
        list={list}
        topInset={topInset}
        bottomInset={isCollapsed ? heights.collapsed : heights.resting}
        accessibilityElementsHidden={isExpanded}
        importantForAccessibility={isExpanded ? 'no-hide-descendants' : 'auto'}
        onFocus={revealFocusedMap}
      />
    </View>
  );
});

const styles = StyleSheet.create({ layout: { flex: 1 } });
