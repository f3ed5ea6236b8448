import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PublishedValue } from '@/components/ui/PublishedValue';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

export interface TimeTileContent {
  value: string | null;
  notes: string[];
}

export function TimeTile({ label, value, notes }: TimeTileContent & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible testID={`field-${label}`} style={styles.tile}>
      <AppText variant="small" color="secondaryText">
        {label}
      </AppText>
      <PublishedValue value={value} variant="heading" />
      {notes.map((note) => (
        <AppText key={note} variant="caption" color="secondaryText">
          {note}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 15,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.cardDivider,
  },
}));
