import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SHEET_INDEX } from '@/hooks/useSheetHeights';
import { createThemedStyles } from '@/theme';

const CORNER_RADIUS = 18;

/** Replaces the library's background, which announces itself as an untranslated slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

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
  background: {
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: palette.background,
    boxShadow: `0 0 0 1px ${palette.divider}, 0 -2px 12px rgba(0, 0, 0, 0.1)`,
    pointerEvents: 'none',
  },
  backdrop: { zIndex: 1, backgroundColor: palette.background },
}));
