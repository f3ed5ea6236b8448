import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useRef, type RefObject } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The sheet's index until it has been measured and positioned. */
const UNPOSITIONED_INDEX = -1;

export interface SheetControl {
  snapToIndex: (index: number) => void;
  /** The props that connect the sheet to this hook. */
  sheetProps: { ref: RefObject<BottomSheet | null>; animatedIndex: SharedValue<number> };
}

/** Calls `onIndexChange` with the nearest snap point: once in position, and then during each move. */
export function useSheetControl(onIndexChange: (index: number) => void): SheetControl {
  const ref = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(UNPOSITIONED_INDEX);

  useAnimatedReaction(
    () => Math.round(animatedIndex.get()),
    (index, previousIndex) => {
      if (index !== UNPOSITIONED_INDEX && index !== previousIndex) {
        scheduleOnRN(onIndexChange, index);
      }
    },
  );

  const snapToIndex = useCallback((index: number) => ref.current?.snapToIndex(index), []);
  return { snapToIndex, sheetProps: { ref, animatedIndex } };
}
