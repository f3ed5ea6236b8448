import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '@/theme';
import { SHEET_INDEX } from './useSheetHeights';

/** Fades the map out as the sheet expands, so that no Google map shows without its logo. */
export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => {
    const opacity = Math.max(0, animatedIndex.get() - SHEET_INDEX.resting);
    return { opacity, display: opacity > 0 ? 'flex' : 'none' };
  });
  return <Animated.View style={[style, styles.backdrop, fadeStyle]} />;
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { zIndex: 1, backgroundColor: palette.background },
}));
