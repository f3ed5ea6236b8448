import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';
import type { AppTheme } from './themes';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(defineStyles(DARK_PALETTE));
  return function useStyles(): Styles {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
