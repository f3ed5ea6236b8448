import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: 'tonal' | 'filled';
}

/** Unlike Paper's button, its label wraps at large font sizes. */
export function Button({
  label,
  icon,
  variant = 'tonal',
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = variant === 'filled' ? 'onAccent' : 'accent';
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  tonal: { backgroundColor: palette.accentContainer },
  filled: { backgroundColor: palette.accent },
  label: { flexShrink: 1, textAlign: 'center' },
}));
