// What an invite link shows in a browser: the group, and a way into the app.

import {
  invitePath,
  type InvitePreview,
  type Language,
} from '@softpedal/shared';
import { html } from '../helpers/html';
import { translator } from '../i18n';
import { renderPage } from './page';

export function invitePage(language: Language, invite: InvitePreview): string {
  const t = translator(language);
  const title = t('invitePage.title', { name: invite.name });
  const members = t('invitePage.members', { count: invite.memberCount });
  const expiry = t('invitePage.expires', {
    date: new Date(invite.expiresAt),
    formatParams: { date: { dateStyle: 'long', timeZone: invite.timeZone } },
  });

  return renderPage({
    language,
    title,
    head: html`<meta property="og:title" content="${title}" />
      <meta
        property="og:description"
        content="${invite.description || members}"
      />
      <style>
        .about {
          white-space: pre-line;
        }
        section {
          margin-top: 24px;
          padding: 16px;
          border-radius: 16px;
          background: var(--tile);
        }
        h2 {
          margin: 0;
          font-size: 16px;
        }
        section p {
          margin: 4px 0 12px;
        }
        code {
          font:
            600 24px ui-monospace,
            monospace;
          letter-spacing: 0.12em;
          user-select: all;
        }
      </style>`,
    body: html`<h1>${title}</h1>
      <p class="quiet">${members}</p>
      <p class="about">${invite.description}</p>
      <a class="button" href="softpedal://${invitePath(invite.inviteCode)}">
        ${t('invitePage.open')}
      </a>
      <section>
        <h2>${t('invitePage.noAppTitle')}</h2>
        <p>${t('invitePage.noApp')}</p>
        <code translate="no">${invite.inviteCode}</code>
      </section>
      <p class="quiet">${expiry}</p>`,
  });
}

export function deadInvitePage(
  language: Language,
  cause: 'expired' | 'unknown'
): string {
  const t = translator(language);
  const title = t(`invitePage.${cause}Title`);
  return renderPage({
    language,
    title,
    body: html`<h1>${title}</h1>
      <p>${t(`invitePage.${cause}`)}</p>`,
  });
}
