// What an emergency contact sees when they open an SOS link in a browser.

import { appLink, SOS_REFRESH_MS, type SosView } from '@softpedal/shared';
import type { ReactElement } from 'react';
import type { Road } from '../services/places/roads';
import MessagePage from './MessagePage';
import { usePage } from './PageContext';
import LivePage from './parts/LivePage';
import LivePosition from './parts/LivePosition';
import { mapsLink } from './parts/mapsLink';
import { timeAgo } from './parts/timeAgo';

interface SosPageProps {
  token: string;
  view: SosView;
  roads: Road[];
}

export default function SosPage({
  token,
  view,
  roads,
}: SosPageProps): ReactElement {
  const { t, language, now, userAgent } = usePage();
  const isOver = view.status === 'cleared';
  const title = t(`sosPage.title.${isOver ? 'sosCleared' : 'sos'}`, {
    name: view.riderName || t('sosPage.unnamed'),
  });
  const ago = timeAgo(now.getTime() - Date.parse(view.alertedAt), language);
  const headline = isOver ? (
    <h1>{title}</h1>
  ) : (
    <>
      <h1 className="danger">{title}</h1>
      <p>{t('sosPage.received', { ago })}</p>
    </>
  );

  return (
    <LivePage title={title} everyMs={SOS_REFRESH_MS} headline={headline}>
      <LivePosition position={view.position} roads={roads} isUrgent />
      <div id="directions">
        {view.position ? (
          <a
            className="button"
            href={mapsLink(view.position, 'SOS', userAgent)}
          >
            {t('sosPage.openInMaps')}
          </a>
        ) : (
          <p className="tile">{t(`sosPage.noPosition.${view.status}`)}</p>
        )}
      </div>
      <div id="advice">
        {!isOver && (
          <p className="tile">
            <strong>{t('sosPage.notEmergencyServices')}</strong>{' '}
            {t('sosPage.dialYourself')}
          </p>
        )}
      </div>
      <a className="button plain" href={appLink('sos', token)}>
        {t('sosPage.openInApp')}
      </a>
    </LivePage>
  );
}

export function DeadSosPage({
  cause,
}: {
  cause: 'expired' | 'unknown';
}): ReactElement {
  const { t } = usePage();
  return (
    <MessagePage
      title={t(`sosPage.${cause}Title`)}
      text={t(`sosPage.${cause}Body`)}
    />
  );
}
