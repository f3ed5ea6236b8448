import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { RADIUS, SPACING } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface CardLinkProps extends Omit<TouchableProps, 'style'> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** A row of a `Card` that is pressable as a whole. */
export function CardLink({
  label,
  description,
  icon,
  accessory = <Icon icon={ChevronRight} />,
  ...touchableProps
}: CardLinkProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable style={styles.row} {...touchableProps}>
      {icon && !hasLargeText && <Icon icon={icon} />}
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="small" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
