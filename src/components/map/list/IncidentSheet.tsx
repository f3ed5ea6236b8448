import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type FocusEvent, type ViewProps } from 'react-native';
import { SHEET_INDEX, type SheetHeights } from '@/hooks/useSheetHeights';
import { useViewSubscription } from '@/hooks/useViewSubscription';
import { isKeyboardFocus, subscribeToWheel } from '../desktopInput';
import type { MapScreenModel } from '../mapScreenModel';
import { ActiveIncidentList } from './ActiveIncidentList';
import { SheetHandle, SheetHandleContext } from './SheetHandle';
import { SheetBackdrop, SheetBackground } from './sheetSurfaces';
import type { SheetControl } from './useSheetControl';

/** With `animateOnMount={false}`, the sheet would still slide in after its first layout. */
const MOUNT_ANIMATION = { duration: 0 };
/** Until the sheet is in position, more rows would only delay the first. */
const RESTING_ROW_COUNT = 3;

interface IncidentSheetProps {
  model: MapScreenModel;
  control: SheetControl;
  heights: SheetHeights;
  topInset: number;
  onPositioned: () => void;
  onHandleLayout: ViewProps['onLayout'];
}

export function IncidentSheet({
  model,
  control: { index, snapToIndex, sheetProps },
  heights: { collapsed, resting },
  topInset,
  onPositioned,
  onHandleLayout,
}: IncidentSheetProps): ReactNode {
  const [initialIndex] = useState(index);
  const [isPositioned, setIsPositioned] = useState(false);
  const snapPoints = useMemo(() => [collapsed, resting, '100%'], [collapsed, resting]);
  const isExpanded = index === SHEET_INDEX.expanded;

  const { filter } = model.list;
  const revealList = useEffectEvent(() => {
    if (index === SHEET_INDEX.collapsed) snapToIndex(SHEET_INDEX.resting);
  });
  useEffect(() => {
    if (filter) revealList();
  }, [filter]);

  // A drag expands the sheet before it scrolls the list. So do the wheel and the keyboard.
  const contentRef = useViewSubscription((view) =>
    subscribeToWheel(view, () => snapToIndex(SHEET_INDEX.expanded)),
  );
  function expandOnFocus(event: FocusEvent): void {
    if (isKeyboardFocus(event)) snapToIndex(SHEET_INDEX.expanded);
  }

  return (
    <SheetHandleContext
      value={{
        ...model,
        isExpanded,
        onToggle: () => snapToIndex(isExpanded ? SHEET_INDEX.resting : SHEET_INDEX.expanded),
        onLayout: onHandleLayout,
      }}
    >
      <BottomSheet
        {...sheetProps}
        index={initialIndex}
        snapPoints={snapPoints}
        topInset={topInset}
        containerStyle={styles.container}
        animationConfigs={isPositioned ? undefined : MOUNT_ANIMATION}
        enableDynamicSizing={false}
        // By default the content is one accessibility element, which hides the rows.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        backdropComponent={SheetBackdrop}
        onChange={() => {
          setIsPositioned(true);
          onPositioned();
        }}
      >
        <View ref={contentRef} style={styles.content} onFocus={expandOnFocus}>
          <ActiveIncidentList
            {...model}
            isInSheet
            maxItemCount={isPositioned ? undefined : RESTING_ROW_COUNT}
          />
        </View>
      </BottomSheet>
    </SheetHandleContext>
  );
}

const styles = StyleSheet.create({ container: { zIndex: 1 }, content: { flex: 1 } });
