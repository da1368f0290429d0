// The public page that says how to delete an account, which app stores link to.

import type { Language } from '@softpedal/shared';
import { html } from '../helpers/html';
import { translator } from '../i18n';
import { renderPage } from './page';

export function renderAccountDeletionPage(
  language: Language,
  supportAddress: string
): string {
  const t = translator(language);
  const subject = encodeURIComponent(t('accountPage.mailSubject'));
  return renderPage({
    language,
    title: t('accountPage.title'),
    body: html`
      <h1>${t('accountPage.title')}</h1>
      <p>${t('accountPage.inApp')}</p>
      <h2>${t('accountPage.removedTitle')}</h2>
      <p>${t('accountPage.removed')}</p>
      <h2>${t('accountPage.keptTitle')}</h2>
      <p>${t('accountPage.kept')}</p>
      <h2>${t('accountPage.noAppTitle')}</h2>
      <p>${t('accountPage.noApp')}</p>
      <a class="button" href="mailto:${supportAddress}?subject=${subject}">
        ${t('accountPage.write')}
      </a>
    `,
  });
}
