// What every part of a page may need: its reader's language and the settings.

import type { Language } from '@softpedal/shared';
import { createContext, useContext } from 'react';
import type { Settings } from '../config/settings';
import type { Translate } from '../i18n';

interface PageValues {
  language: Language;
  t: Translate;
  userAgent: string;
  settings: Settings;
  now: Date;
}

export const PageContext = createContext<PageValues | null>(null);

export function usePage(): PageValues {
  const values = useContext(PageContext);
  if (!values) throw new Error('A page is rendered through sendPage.');
  return values;
}
