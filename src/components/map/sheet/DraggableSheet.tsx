import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type FocusEvent } from 'react-native';
import { useViewSubscription } from '@/hooks/map/useViewSubscription';
import { isKeyboardFocus, subscribeToWheel } from '../desktopInput';
import { ActiveIncidentList } from '../list/ActiveIncidentList';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetHandle, type SheetHandleProps } from './SheetHandle';
import type { DraggableSheetProps } from './sheetProps';
import { SheetSurface } from './SheetSurface';
import type { SheetControl } from './useSheetControl';
import { useSheetGestureHandlers } from './useSheetGestureHandlers';
import { SHEET_INDEX } from './useSheetHeights';

/** With `animateOnMount={false}`, the sheet would still slide in after its first layout. */
const MOUNT_ANIMATION = { duration: 0 };

/** The sheet takes its handle as a component type, so the handle's props arrive as context. */
const HandleContext = createContext<SheetHandleProps | null>(null);

function Handle(): ReactNode {
  const props = useContext(HandleContext);
  return props && <SheetHandle {...props} />;
}

/** Replaces the library's background, which announces itself as an untranslated slider. */
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <SheetSurface style={[style, styles.background]} />;
}

export function DraggableSheet({
  model,
  index,
  heights: { collapsed, resting },
  expandedTop,
  hasContent,
  control: { snapToIndex, sheetProps },
  onHandleLayout,
}: DraggableSheetProps & { control: SheetControl }): ReactNode {
  const [initialIndex] = useState(index);
  const [isMounting, setIsMounting] = useState(true);
  const snapPoints = useMemo(() => [collapsed, resting, '100%'], [collapsed, resting]);
  const handleProps = { model, index, onIndexChange: snapToIndex, onLayout: onHandleLayout };

  // A drag expands the sheet before it scrolls the list. So do the wheel and the keyboard.
  const contentRef = useViewSubscription((view) =>
    subscribeToWheel(view, () => snapToIndex(SHEET_INDEX.expanded)),
  );
  function expandOnFocus(event: FocusEvent): void {
    if (isKeyboardFocus(event)) snapToIndex(SHEET_INDEX.expanded);
  }

  return (
    <HandleContext value={hasContent ? handleProps : null}>
      <BottomSheet
        {...sheetProps}
        index={initialIndex}
        snapPoints={snapPoints}
        topInset={expandedTop}
        containerStyle={styles.container}
        animationConfigs={isMounting ? MOUNT_ANIMATION : undefined}
        enableDynamicSizing={false}
        gestureEventsHandlersHook={useSheetGestureHandlers}
        // By default the content is one accessibility element, which hides the rows.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={Background}
        backdropComponent={SheetBackdrop}
        onChange={() => setIsMounting(false)}
      >
        <View ref={contentRef} style={styles.content} onFocus={expandOnFocus}>
          {hasContent && <ActiveIncidentList {...model} listComponent={BottomSheetFlatList} />}
        </View>
      </BottomSheet>
    </HandleContext>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1 },
  background: { pointerEvents: 'none' },
  content: { flex: 1 },
});
