// Where the link in an e-mail about a ride leads. It asks first, since mail
// scanners open every link.

import type { ReactElement } from 'react';
import MessagePage from './MessagePage';
import { usePage } from './PageContext';

interface StopMailPageProps {
  stage: 'ask' | 'stopped';
}

export default function StopMailPage({
  stage,
}: StopMailPageProps): ReactElement {
  const { t } = usePage();
  return (
    <MessagePage
      title={t(`mail.stopPage.${stage}Title`)}
      text={t(`mail.stopPage.${stage}`)}
    >
      {stage === 'ask' && (
        <form method="post">
          <button className="button">{t('mail.stopPage.confirm')}</button>
        </form>
      )}
    </MessagePage>
  );
}
