import type { ReactNode } from 'react';
import { PixelRatio, Text, type TextProps } from 'react-native';
import {
  addLineBreakHints,
  TEXT_VARIANTS,
  useAppTheme,
  type ColorName,
  type TextVariant,
} from '@/theme';

/** As on both platforms, large styles grow less than body text. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.6 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette } = useAppTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  const content =
    typeof children === 'string'
      ? addLineBreakHints(children, variantStyle.fontSize * PixelRatio.getFontScale())
      : children;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      // Android ignores soft hyphens while hyphenation is off.
      android_hyphenationFrequency={content === children ? 'none' : 'normal'}
      {...textProps}
      style={[variantStyle, { color: palette[color] }, style]}
    >
      {content}
    </Text>
  );
}
