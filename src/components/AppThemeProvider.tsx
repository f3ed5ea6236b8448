import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useAppSelector } from '@/store/hooks';
import { DARK_THEME, LIGHT_THEME } from '@/theme';

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeSetting = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
  return <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeProvider>;
}
