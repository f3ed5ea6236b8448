import type { Theme as NavigationTheme } from '@react-navigation/native';
// Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper: its Babel plugin lacks both.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';
import { FONT_FAMILY } from './typography';

export type AppTheme = MD3Theme & { palette: Palette };

function createPaperTheme(palette: Palette, isDark: boolean): AppTheme {
  const { card } = palette;
  return {
    ...DefaultTheme,
    dark: isDark,
    roundness: 2,
    palette,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.accentContainer,
      onPrimaryContainer: palette.accent,
      secondary: palette.accent,
      secondaryContainer: palette.accentContainer,
      onSecondaryContainer: palette.accent,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.background,
      onSurface: palette.text,
      surfaceVariant: card,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.outline,
      outlineVariant: palette.divider,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const LIGHT_THEME = createPaperTheme(LIGHT_PALETTE, false);
export const DARK_THEME = createPaperTheme(DARK_PALETTE, true);

export function createNavigationTheme({ dark, palette }: AppTheme): NavigationTheme {
  const regular = { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal' } as const;
  const bold = { fontFamily: FONT_FAMILY.bold, fontWeight: 'normal' } as const;
  return {
    dark,
    colors: {
      primary: palette.activeTab,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.divider,
      notification: palette.active,
    },
    fonts: { regular, medium: regular, bold, heavy: bold },
  };
}
