import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SHEET_INDEX } from '@/hooks/useSheetHeights';

export interface SheetControl {
  /** The nearest snap point. */
  index: number;
  snapToIndex: (index: number) => void;
  /** The props that connect the sheet to this hook. */
  sheetProps: { ref: RefObject<BottomSheet | null>; animatedIndex: SharedValue<number> };
}

/** Follows the sheet's position, because `onChange` misses a drag that ends on a snap point. */
export function useSheetControl(): SheetControl {
  const ref = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(SHEET_INDEX.resting);
  const [index, setIndex] = useState(SHEET_INDEX.resting);

  useAnimatedReaction(
    () => Math.round(animatedIndex.get()),
    (nearestIndex, previousIndex) => {
      // The index is -1 while the sheet has no layout.
      if (nearestIndex >= 0 && nearestIndex !== previousIndex) scheduleOnRN(setIndex, nearestIndex);
    },
  );

  const snapToIndex = useCallback((nextIndex: number) => ref.current?.snapToIndex(nextIndex), []);
  return { index, snapToIndex, sheetProps: { ref, animatedIndex } };
}
