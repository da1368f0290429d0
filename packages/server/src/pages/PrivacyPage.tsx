// The privacy policy, which the app and the app stores link to.

import { webLink } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { usePage } from './PageContext';
import Contact from './parts/Contact';
import Page from './parts/Page';

const SECTIONS = [
  'operator',
  'stored',
  'positions',
  'shared',
  'links',
  'thirdParties',
  'phone',
  'kept',
  'choices',
] as const;

export default function PrivacyPage(): ReactElement {
  const { t, language, settings } = usePage();
  const deletionPage = webLink(settings.PUBLIC_URL, 'deleteAccount');
  return (
    <Page title={t('privacyPage.title')}>
      <h1>{t('privacyPage.title')}</h1>
      {SECTIONS.map(section => (
        <section key={section}>
          <h2>{t(`privacyPage.${section}.title`)}</h2>
          {t(`privacyPage.${section}.text`)
            .split('\n\n')
            .map(paragraph => (
              <p key={paragraph}>{paragraph}</p>
            ))}
        </section>
      ))}
      <p>
        <a href={`${deletionPage}?lang=${language}`}>
          {t('accountPage.title')}
        </a>
      </p>
      <Contact lead={t('privacyPage.contact')} />
    </Page>
  );
}
