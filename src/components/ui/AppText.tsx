import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, useAppTheme, type ColorName, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette } = useAppTheme();
  return <Text {...textProps} style={[TEXT_VARIANTS[variant], { color: palette[color] }, style]} />;
}
