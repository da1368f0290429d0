// The server's own wording: mail, notifications and public pages.

import type { Language } from '@softpedal/shared';
import { createInstance, type TFunction } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en } },
  fallbackLng: 'en',
  // Pages escape through the `html` template; mail and pushes are plain text.
  interpolation: { escapeValue: false },
});

export function translator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
