import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useAppTheme, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONE_COLORS = {
  neutral: { fill: 'card', label: 'secondaryText' },
  active: { fill: 'activeContainer', label: 'active' },
  accent: { fill: 'accentContainer', label: 'accent' },
  warning: { fill: 'warningContainer', label: 'warning' },
} satisfies Record<string, { fill: ColorName; label: ColorName }>;

export interface TagProps {
  label: string;
  icon?: LucideIcon;
  tone?: keyof typeof TONE_COLORS;
  /** As high as a line of small text. */
  isCompact?: boolean;
}

export function Tag({ label, icon, tone = 'neutral', isCompact }: TagProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tag,
        isCompact && styles.compactTag,
        { backgroundColor: palette[colors.fill] },
      ]}
    >
      {icon && <Icon icon={icon} size={14} color={colors.label} />}
      <AppText variant="captionBold" color={colors.label} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: 16,
  },
  compactTag: { paddingHorizontal: SPACING.sm, paddingVertical: 2 },
  label: { flexShrink: 1 },
});
