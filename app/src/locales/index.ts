// Hermes has no Intl.PluralRules, and i18next needs it for « 0 arrêt ».
import 'intl-pluralrules';
import { de, LANGUAGES, type Language } from '@mitaine/contract';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

const resources: Record<Language, { translation: typeof fr }> = {
  fr: { translation: { ...fr } },
  en: { translation: { ...en } },
};

const isLanguage = (code: string | null): code is Language =>
  LANGUAGES.some(language => language === code);

/** The first of the phone's preferred languages that we speak. */
export const deviceLanguage = (): Language =>
  getLocales()
    .map(locale => locale.languageCode)
    .find(isLanguage) ?? 'fr';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  // Until `restoreLanguage`, which runs before anything is drawn.
  lng: 'fr',
  fallbackLng: 'fr',
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

// `{{name, de}}` gives « de Léa » and « d’Émile ».
i18n.services.formatter?.add('de', de);

export const currentLanguage = (): Language =>
  isLanguage(i18n.language) ? i18n.language : 'fr';
