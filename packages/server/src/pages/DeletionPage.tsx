// The public page on deleting an account, which app stores link to. Someone
// with no app can delete theirs here, with a code sent by e-mail.

import type { ReactElement } from 'react';
import { usePage } from './PageContext';
import Contact from './parts/Contact';
import Page from './parts/Page';

export interface DeletionStep {
  stage: 'askEmail' | 'askCode' | 'askAboutSos' | 'deleted';
  email: string;
  code?: string;
  problem?: 'email' | 'code' | 'tooManyTries' | 'mail';
}

function Problem({ problem }: DeletionStep): ReactElement | null {
  const { t } = usePage();
  if (!problem) return null;
  return (
    <p className="danger" role="alert">
      {t(`accountPage.problem.${problem}`)}
    </p>
  );
}

function AskEmail(step: DeletionStep): ReactElement {
  const { t } = usePage();
  return (
    <>
      <p>{t('accountPage.inApp')}</p>
      <h2>{t('accountPage.removedTitle')}</h2>
      <p>{t('accountPage.removed')}</p>
      <h2>{t('accountPage.keptTitle')}</h2>
      <p>{t('accountPage.kept')}</p>
      <h2>{t('accountPage.noAppTitle')}</h2>
      <form id="form" method="post" action="#form">
        <label>
          {t('accountPage.email')}
          <input name="email" type="email" defaultValue={step.email} required />
        </label>
        <Problem {...step} />
        <button className="button">{t('accountPage.sendCode')}</button>
      </form>
    </>
  );
}

function AskCode(step: DeletionStep): ReactElement {
  const { t } = usePage();
  return (
    <form method="post">
      <input name="email" type="hidden" value={step.email} />
      <label>
        {t('accountPage.code', { email: step.email })}
        <input
          name="code"
          inputMode="numeric"
          autoComplete="one-time-code"
          required
        />
      </label>
      <Problem {...step} />
      <button className="button destructive">{t('accountPage.confirm')}</button>
    </form>
  );
}

function AskAboutSos({ email, code }: DeletionStep): ReactElement {
  const { t } = usePage();
  return (
    <form method="post">
      <input name="email" type="hidden" value={email} />
      <input name="code" type="hidden" value={code} />
      <input name="endsSos" type="hidden" value="yes" />
      <h2 role="alert">{t('accountPage.sosTitle')}</h2>
      <p>{t('accountPage.sos')}</p>
      <button className="button destructive">{t('accountPage.confirm')}</button>
    </form>
  );
}

function Deleted({ email }: DeletionStep): ReactElement {
  const { t } = usePage();
  return <p>{t('accountPage.deleted', { email })}</p>;
}

const STAGES = {
  askEmail: AskEmail,
  askCode: AskCode,
  askAboutSos: AskAboutSos,
  deleted: Deleted,
};

export default function DeletionPage(step: DeletionStep): ReactElement {
  const { t } = usePage();
  const Stage = STAGES[step.stage];
  return (
    <Page title={t('accountPage.title')}>
      <h1>{t('accountPage.title')}</h1>
      <Stage {...step} />
      <Contact lead={t('accountPage.help')} />
    </Page>
  );
}
