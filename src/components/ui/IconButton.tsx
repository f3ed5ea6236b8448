import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isFilled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  isFilled,
  isBusy,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {isBusy ? <Spinner /> : <Icon icon={icon} size={22} color={color} isFilled={isFilled} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
