import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

/** Distance of the overlays from the map's edges and from each other. */
export const OVERLAY_MARGIN = SPACING.sm;
export const OVERLAY_SHADOW = '0 1px 5px rgba(0, 0, 0, 0.14)';

/** A surface that floats above the map. */
export function OverlaySurface({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((palette) => ({
  surface: {
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: palette.overlay,
    boxShadow: OVERLAY_SHADOW,
  },
}));
