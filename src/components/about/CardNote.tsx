import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SPACING } from '@/theme';

interface CardNoteProps {
  icon?: LucideIcon;
  title: string;
  text: string;
}

/** A row of a `Card` with a title above its text. */
export function CardNote({ icon, title, text }: CardNoteProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={styles.row}>
      {icon && !hasLargeText && <Icon icon={icon} color="accent" />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText selectable variant="small" color="secondaryText">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
});
