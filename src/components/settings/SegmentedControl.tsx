import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { playSelectionHaptic } from '@/services/haptics';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string; preview?: ReactNode }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A radio group in one row, or in one column when the text is large. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isStacked = useHasLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isStacked && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[
              styles.segment,
              isStacked ? styles.stackedSegment : styles.rowSegment,
              isSelected && styles.selectedSegment,
            ]}
            onPress={() => {
              playSelectionHaptic();
              onSelect(option.value);
            }}
          >
            {option.preview}
            <AppText
              variant={isSelected ? 'label' : 'small'}
              color={isSelected ? 'accent' : 'text'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { padding: SPACING.xs, borderRadius: RADIUS.card, backgroundColor: palette.card },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.card - 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  rowSegment: { flex: 1 },
  stackedSegment: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: 10 },
  selectedSegment: { borderColor: palette.accent, backgroundColor: palette.accentContainer },
}));
