// What a shared profile link shows in a browser: a way into the app, and not
// even whether the rider exists.

import { profilePath, type Language } from '@softpedal/shared';
import { html } from '../helpers/html';
import { translator } from '../i18n';
import { renderPage } from './page';

export function profilePage(language: Language, riderId: string): string {
  const t = translator(language);
  const title = t('sosPage.profileTitle');
  const body = html`<h1>${title}</h1>
    <p>${t('sosPage.profileBody')}</p>
    <a class="button" href="softpedal://${profilePath(riderId)}">
      ${t('sosPage.openInApp')}
    </a>`;
  return renderPage({ language, title, body });
}
