import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from '@/theme';

/** A line along the bottom edge of its parent, inset like the row's content. */
export function RowDivider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((palette) => ({
  divider: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: 0,
    height: 1,
    backgroundColor: palette.divider,
  },
}));
