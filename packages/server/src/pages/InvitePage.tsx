// What an invite link shows in a browser: the group, and a way into the app.

import { appLink, type InvitePreview } from '@softpedal/shared';
import type { ReactElement } from 'react';
import MessagePage from './MessagePage';
import { usePage } from './PageContext';
import GetTheApp from './parts/GetTheApp';
import Page from './parts/Page';

interface InvitePageProps {
  invite: InvitePreview;
}

export default function InvitePage({ invite }: InvitePageProps): ReactElement {
  const { t } = usePage();
  const title = t('invitePage.title', { name: invite.name });
  const members = t('invitePage.members', { count: invite.memberCount });
  const expiry = t('invitePage.expires', {
    date: new Date(invite.expiresAt),
    formatParams: {
      date: {
        locale: t('dateLocale'),
        dateStyle: 'long',
        timeZone: invite.timeZone,
      },
    },
  });
  const head = (
    <>
      <meta property="og:title" content={title} />
      <meta property="og:description" content={invite.description || members} />
    </>
  );

  return (
    <Page title={title} head={head}>
      <h1>{title}</h1>
      <p className="quiet">{members}</p>
      <p className="typed">{invite.description}</p>
      <a className="button" href={appLink('invite', invite.inviteCode)}>
        {t('invitePage.open')}
      </a>
      <GetTheApp>
        <p>{t('invitePage.noApp')}</p>
        <code translate="no">{invite.inviteCode}</code>
      </GetTheApp>
      <p className="quiet">{expiry}</p>
    </Page>
  );
}

export function DeadInvitePage({
  cause,
}: {
  cause: 'expired' | 'unknown';
}): ReactElement {
  const { t } = usePage();
  return (
    <MessagePage
      title={t(`invitePage.${cause}Title`)}
      text={t(`invitePage.${cause}`)}
    />
  );
}
