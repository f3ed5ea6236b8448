import BottomSheet from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type FocusEvent } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SHEET_INDEX, useSheetHeights } from '@/hooks/useSheetHeights';
import { SPACING } from '@/theme';
import { DeferredMap } from './DeferredMap';
import { isKeyboardFocus, subscribeToWheel } from './desktopInput';
import { ActiveIncidentList } from './list/ActiveIncidentList';
import { DEFAULT_HANDLE_HEIGHT, SheetHandle, SheetHandleContext } from './list/SheetHandle';
import { SheetBackdrop, SheetBackground } from './list/sheetSurfaces';
import type { MapScreenModel } from './mapScreenModel';
import { FeedStatusBar, MIN_STATUS_BAR_HEIGHT } from './overlays/FeedStatusBar';

/** The list in a sheet over the map. It precedes the map in the keyboard's order. */
export function SheetLayout(model: MapScreenModel): ReactNode {
  const { feed, list, manualRefresh } = model;
  const sheetRef = useRef<BottomSheet>(null);
  const [sheetIndex, setSheetIndex] = useState(SHEET_INDEX.resting);
  const [statusBarSize, measureStatusBar] = useLayoutSize();
  const [handleSize, measureHandle] = useLayoutSize();
  const topInset = statusBarSize?.height ?? MIN_STATUS_BAR_HEIGHT;
  const handleHeight = handleSize?.height ?? DEFAULT_HANDLE_HEIGHT;
  const { collapsed, resting } = useSheetHeights(feed, handleHeight, topInset);
  const snapPoints = useMemo(() => [collapsed, resting, '100%'], [collapsed, resting]);
  const isCollapsed = sheetIndex === SHEET_INDEX.collapsed;
  const isExpanded = sheetIndex === SHEET_INDEX.expanded;

  function moveSheet(position: keyof typeof SHEET_INDEX): void {
    sheetRef.current?.snapToIndex(SHEET_INDEX[position]);
  }

  const revealList = useEffectEvent(() => {
    if (isCollapsed) moveSheet('resting');
  });
  useEffect(() => {
    if (list.filter) revealList();
  }, [list.filter]);

  // The end of the list is within reach only in the expanded sheet.
  const expandOnWheel = useCallback(
    (view: View) => subscribeToWheel(view, () => sheetRef.current?.expand()),
    [],
  );

  // Whatever the keyboard focuses must be in view.
  function handleMapFocus(event: FocusEvent): void {
    if (isExpanded && isKeyboardFocus(event)) moveSheet('resting');
  }
  function handleListFocus(event: FocusEvent): void {
    if (isKeyboardFocus(event)) moveSheet('expanded');
  }

  return (
    <View style={styles.fill}>
      <FeedStatusBar feed={feed} manualRefresh={manualRefresh} onLayout={measureStatusBar} />
      <SheetHandleContext
        value={{
          feed,
          list,
          isExpanded,
          onToggle: () => moveSheet(isExpanded ? 'resting' : 'expanded'),
          onLayout: measureHandle,
        }}
      >
        <BottomSheet
          ref={sheetRef}
          index={SHEET_INDEX.resting}
          snapPoints={snapPoints}
          topInset={topInset + SPACING.xs}
          containerStyle={styles.sheet}
          animateOnMount={false}
          enableDynamicSizing={false}
          // By default the content is one accessibility element, which hides the rows.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          backdropComponent={SheetBackdrop}
          onAnimate={(_fromIndex, toIndex) => setSheetIndex(toIndex)}
          onChange={(index) => setSheetIndex(index)}
        >
          <View style={styles.fill} onFocus={handleListFocus} ref={expandOnWheel}>
            <ActiveIncidentList {...model} isInSheet />
          </View>
        </BottomSheet>
      </SheetHandleContext>
      <DeferredMap
        feed={feed}
        list={list}
        topInset={topInset}
        bottomInset={isCollapsed ? collapsed : resting}
        accessibilityElementsHidden={isExpanded}
        importantForAccessibility={isExpanded ? 'no-hide-descendants' : 'auto'}
        onFocus={handleMapFocus}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, sheet: { zIndex: 1 } });
