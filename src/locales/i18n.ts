import { createInstance, type i18n } from 'i18next';
import { de } from './de';
import { en } from './en';

const TRANSLATIONS = { de, en };

export type Language = keyof typeof TRANSLATIONS;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}

/** The first supported language among the device's preferences, otherwise German. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'de' || code === 'en') ?? 'de';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // Translations are rendered as text nodes, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
