import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/fontScale';
import { STATE_CODES } from '@/constants/states';
import type { StateActivity } from '@/hooks/useStateActivities';
import type { StateCode } from '@/services/api';
import { playSelectionHaptic } from '@/services/haptics';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import { ActivityBadge, formatActivity } from './ActivityBadge';

/** Keeps part of the preceding chip visible, which shows that the row scrolls. */
const SELECTED_CHIP_INSET = 56;

interface StateChipsProps {
  selectedStateCode: StateCode;
  /** Adds each state's count, or the reason why there is none, to its chip. */
  getActivity?: (stateCode: StateCode) => StateActivity;
  onSelect: (stateCode: StateCode) => void;
}

export function StateChips({
  selectedStateCode,
  getActivity,
  onSelect,
}: StateChipsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<StateCode, number>>>({});
  const selectedOffset = chipOffsets[selectedStateCode] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <View>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={t('common.stateSelector')} style={styles.row}>
          {STATE_CODES.map((stateCode) => {
            const isSelected = stateCode === selectedStateCode;
            const name = t(`common.states.${stateCode}`);
            const activity = getActivity?.(stateCode);
            return (
              <Touchable
                key={stateCode}
                role="tab"
                aria-selected={isSelected}
                aria-label={activity ? `${name}, ${formatActivity(t, activity)}` : name}
                style={styles.touchTarget}
                onLayout={({ nativeEvent: { layout } }) =>
                  setChipOffsets((offsets) => ({ ...offsets, [stateCode]: layout.x }))
                }
                onPress={() => {
                  playSelectionHaptic();
                  onSelect(stateCode);
                }}
              >
                <View style={[styles.chip, isSelected && styles.selectedChip]}>
                  <AppText
                    variant="label"
                    maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
                    color={isSelected ? 'background' : 'text'}
                    style={styles.label}
                  >
                    {name}
                  </AppText>
                  {activity && <ActivityBadge {...activity} />}
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.lg },
  touchTarget: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
  label: { fontSize: 13 },
  selectedChip: { backgroundColor: palette.text },
}));
