import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';
import { AppText } from './AppText';
import { PublishedValue } from './PublishedValue';

interface CardFieldProps {
  label: string;
  value: string | null;
}

/** A row of a `Card` with a label and a value, which moves below the label when it does not fit. */
export function CardField({ label, value }: CardFieldProps): ReactNode {
  return (
    <View accessible testID={`field-${label}`} style={styles.row}>
      <AppText variant="small" color="secondaryText">
        {label}
      </AppText>
      <PublishedValue value={value} variant="label" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
});
