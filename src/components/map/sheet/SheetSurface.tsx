import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '@/theme';

const CORNER_RADIUS = 18;

export function SheetSurface({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((palette) => ({
  surface: {
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: palette.background,
    boxShadow: `0 0 0 1px ${palette.divider}, 0 -2px 12px rgba(0, 0, 0, 0.1)`,
  },
}));
