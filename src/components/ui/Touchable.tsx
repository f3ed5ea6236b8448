import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { HOVER_TINT } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const SPACE_KEY_ROLES: TouchableProps['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a button role and feedback when hovered, pressed or disabled. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const { role, disabled, onPress } = pressableProps;

  // react-native-web lets the space bar press only a button.
  function handleKeyDown(event: GestureResponderEvent & { key: string }): void {
    if (event.key !== ' ' || disabled || !SPACE_KEY_ROLES.includes(role)) return;
    event.preventDefault();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      {...pressableProps}
      style={({ hovered, pressed }) => [
        hovered && styles.hovered,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A transparent control gets the tint, a filled one darkens. Opacity would cost text contrast.
  hovered: { backgroundColor: HOVER_TINT, filter: 'brightness(0.97)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
