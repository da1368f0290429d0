// The app's wording. Keys are typed, so a mistyped one fails the type check.

import { LANGUAGES, type Language } from '@softpedal/shared';
import { createInstance, type i18n } from 'i18next';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { nl } from './nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const resources: Record<Language, { translation: object }> = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
  es: { translation: es },
  nl: { translation: nl },
};

function languageOf(tag: string): Language | undefined {
  return LANGUAGES.find(language => language === tag.split('-')[0]);
}

/** The first of the phone's languages that the app speaks. */
export function bestLanguage(phoneTags: string[]): Language {
  return phoneTags.map(languageOf).find(Boolean) ?? 'en';
}

/** Keeps the phone's region where it fits, so that en-US dates read as at home. */
export function localeFor(language: Language, phoneTags: string[]): string {
  return phoneTags.find(tag => languageOf(tag) === language) ?? language;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    // React Native draws text as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
