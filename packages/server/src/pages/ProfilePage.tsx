// What a shared profile link shows in a browser: a way into the app, and not
// even whether the rider exists.

import { appLink } from '@softpedal/shared';
import type { ReactElement } from 'react';
import MessagePage from './MessagePage';
import { usePage } from './PageContext';

interface ProfilePageProps {
  riderId: string;
}

export default function ProfilePage({
  riderId,
}: ProfilePageProps): ReactElement {
  const { t } = usePage();
  return (
    <MessagePage
      title={t('sosPage.profileTitle')}
      text={t('sosPage.profileBody')}
    >
      <a className="button" href={appLink('rider', riderId)}>
        {t('sosPage.openInApp')}
      </a>
    </MessagePage>
  );
}
