import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, type FocusEvent } from 'react-native';
import { useAndroidBack } from '@/hooks/map/useAndroidBack';
import { isKeyboardFocus } from '../desktopInput';
import type { MapFrame } from '../MapArea';
import { MapPane } from '../MapPane';
import { DraggableSheet } from './DraggableSheet';
import type { DraggableSheetProps } from './sheetProps';
import { useSheetControl } from './useSheetControl';
import { SHEET_INDEX } from './useSheetHeights';

type MapWithSheetProps = DraggableSheetProps & Pick<MapFrame, 'topInset'>;

/** The map under the draggable sheet, which returns to rest when it hides what the user needs. */
export function MapWithSheet({ topInset, ...sheetProps }: MapWithSheetProps): ReactNode {
  const { model, index, heights, onIndexChange } = sheetProps;
  const { feed, list } = model;
  const control = useSheetControl(onIndexChange);
  const isFocused = useIsFocused();
  const isCollapsed = index === SHEET_INDEX.collapsed;
  const isExpanded = index === SHEET_INDEX.expanded;
  const resetSheet = (): void => control.snapToIndex(SHEET_INDEX.resting);

  useAndroidBack(isExpanded, resetSheet);

  const revealList = useEffectEvent(() => {
    if (isCollapsed) resetSheet();
  });
  useEffect(() => {
    if (list.filter) revealList();
  }, [list.filter]);

  function revealFocusedMap(event: FocusEvent): void {
    if (isExpanded && isKeyboardFocus(event)) resetSheet();
  }

  // In the browser, a hidden screen has a height of 0, at which the sheet loses its index. Only the
  // expanded sheet keeps it, and with it the list's scroll position.
  const isSheetMounted = Platform.OS !== 'web' || isFocused || isExpanded;
  return (
    <MapPane
      feed={feed}
      list={list}
      topInset={topInset}
      bottomInset={isCollapsed ? heights.collapsed : heights.resting}
      sheet={isSheetMounted && <DraggableSheet {...sheetProps} control={control} />}
      isMapCovered={isExpanded}
      onMapFocus={revealFocusedMap}
    />
  );
}
