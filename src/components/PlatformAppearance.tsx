import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { useAppTheme } from '@/theme';

/** Applies the theme to what the OS draws: system bars, root view, keyboard, pickers and sheets. */
export function PlatformAppearance(): ReactNode {
  const { dark, palette } = useAppTheme();
  const themeSetting = useAppSelector((state) => state.settings.theme);

  useLayoutEffect(() => {
    Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
  }, [themeSetting]);

  useLayoutEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette]);

  const barContentStyle = dark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
    </>
  );
}
