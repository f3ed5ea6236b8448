import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from '@/theme';
import { AppText } from './AppText';

export function ListGroupHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={detail === undefined ? title : `${title}, ${detail}`}
      style={styles.header}
    >
      <AppText variant="label" color="secondaryText">
        {title}
      </AppText>
      <AppText variant="small" color="secondaryText">
        {detail}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: palette.outline,
    // Rows scroll beneath a sticky header.
    backgroundColor: palette.background,
  },
}));
