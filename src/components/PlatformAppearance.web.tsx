import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppTheme } from '@/theme';

/** Applies theme and language to the page, its scroll bars and the browser's toolbar. */
export function PlatformAppearance(): ReactNode {
  const { dark, palette } = useAppTheme();
  const { language } = useTranslation().i18n;

  useLayoutEffect(() => {
    const { documentElement, body } = document;
    documentElement.lang = language;
    documentElement.style.colorScheme = dark ? 'dark' : 'light';
    documentElement.style.backgroundColor = palette.background;
    body.style.backgroundColor = palette.background;
    document
      .querySelectorAll('meta[name="theme-color"]')
      .forEach((meta) => meta.setAttribute('content', palette.background));
  }, [dark, language, palette]);

  return null;
}
