import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_CONTENT, SPACING } from '@/theme';

/** The padded, centered and scrolling body of a `Screen`. */
export function ScrollPage({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = SPACING.xxl + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <ScrollView
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CENTERED_CONTENT,
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
