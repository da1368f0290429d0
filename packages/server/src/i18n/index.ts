// The server's own wording: mail, notifications and public pages.

import type { Language } from '@softpedal/shared';
import { createInstance, type TFunction } from 'i18next';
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

const i18n = createInstance();
await i18n.init({
  resources,
  fallbackLng: 'en',
  // Pages escape through the `html` template; mail and pushes are plain text.
  interpolation: { escapeValue: false },
});

export function translator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
