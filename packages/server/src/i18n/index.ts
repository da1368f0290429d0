// The server's own wording: mail, notifications and public pages.

import type { Language } from '@softpedal/shared';
import { createInstance, type TFunction } from 'i18next';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { nl } from './nl';

// A namespace of its own keeps these keys apart from the app's.
declare module 'i18next' {
  interface ResourceNamespaceMap {
    server: typeof en;
  }
}

export type Translate = TFunction<'server'>;

export const resources: Record<Language, { server: object }> = {
  en: { server: en },
  de: { server: de },
  fr: { server: fr },
  es: { server: es },
  nl: { server: nl },
};

const i18n = createInstance();
await i18n.init({
  resources,
  fallbackLng: 'en',
  // React escapes what pages show; mail and pushes are plain text.
  interpolation: { escapeValue: false },
});

export function translator(language: Language): Translate {
  return i18n.getFixedT(language, 'server');
}
