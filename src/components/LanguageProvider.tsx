import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, selectLanguage } from '@/locales/i18n';
import { useAppSelector } from '@/store/hooks';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const languageSetting = useAppSelector((state) => state.settings.language);
  const systemLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const language = languageSetting === 'system' ? systemLanguage : languageSetting;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
