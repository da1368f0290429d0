// The public page on deleting an account, which app stores link to. Someone
// with no app can delete theirs here, with a code sent by e-mail.

import type { Language } from '@softpedal/shared';
import { html, type Html } from '../helpers/html';
import { translator, type Translate } from '../i18n';
import { renderPage } from './page';

export interface DeletionStep {
  stage: 'askEmail' | 'askCode' | 'deleted';
  email: string;
  problem?: 'email' | 'code' | 'tooManyTries' | 'mail';
}

const FORM_STYLE = html`<style>
  input,
  button.button {
    box-sizing: border-box;
    width: 100%;
    font-size: inherit;
  }
  input {
    margin-top: 8px;
    padding: 14px;
    border: 1px solid var(--quiet);
    border-radius: 12px;
    background: var(--tile);
  }
  button.button {
    border: 0;
  }
</style>`;

function problemNote({ problem }: DeletionStep, t: Translate): Html | null {
  if (!problem) return null;
  return html`<p role="alert">
    <strong>${t(`accountPage.problem.${problem}`)}</strong>
  </p>`;
}

function askEmail(step: DeletionStep, t: Translate): Html {
  return html`
    <p>${t('accountPage.inApp')}</p>
    <h2>${t('accountPage.removedTitle')}</h2>
    <p>${t('accountPage.removed')}</p>
    <h2>${t('accountPage.keptTitle')}</h2>
    <p>${t('accountPage.kept')}</p>
    <h2>${t('accountPage.noAppTitle')}</h2>
    <form id="form" method="post" action="#form">
      <label>
        ${t('accountPage.email')}
        <input name="email" type="email" value="${step.email}" required />
      </label>
      ${problemNote(step, t)}
      <button class="button">${t('accountPage.sendCode')}</button>
    </form>
  `;
}

function askCode(step: DeletionStep, t: Translate): Html {
  return html`
    <form method="post">
      <input name="email" type="hidden" value="${step.email}" />
      <label>
        ${t('accountPage.code', { email: step.email })}
        <input
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
        />
      </label>
      ${problemNote(step, t)}
      <button class="button">${t('accountPage.confirm')}</button>
    </form>
  `;
}

function deleted({ email }: DeletionStep, t: Translate): Html {
  return html`<p>${t('accountPage.deleted', { email })}</p>`;
}

const STAGES = { askEmail, askCode, deleted };

export function renderAccountDeletionPage(
  step: DeletionStep,
  language: Language,
  supportAddress: string
): string {
  const t = translator(language);
  return renderPage({
    language,
    title: t('accountPage.title'),
    head: FORM_STYLE,
    body: html`
      <h1>${t('accountPage.title')}</h1>
      ${STAGES[step.stage](step, t)}
      <p class="quiet">
        ${t('accountPage.help')}
        <a href="mailto:${supportAddress}">${supportAddress}</a>
      </p>
    `,
  });
}
