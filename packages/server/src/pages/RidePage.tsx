// What a ride's link shows in a browser: the plan, and a way into the app.

import { appLink, OVER_STATES, webLink } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { createFormat, type Format } from '../i18n/format';
import type { LinkedPaceGroup, LinkedRide } from '../services/links/linkedRide';
import { previewDetails } from '../services/links/ridePreview';
import { sketchRoutes } from '../services/links/routeSketch';
import { usePage } from './PageContext';
import GetTheApp from './parts/GetTheApp';
import { mapsLink } from './parts/mapsLink';
import Page from './parts/Page';

interface PaceGroupRowProps {
  group: LinkedPaceGroup;
  format: Format;
  showsPlaces: boolean;
}

function PaceGroupRow({
  group,
  format,
  showsPlaces,
}: PaceGroupRowProps): ReactElement {
  const { t } = usePage();
  const { paceBand, freePlaces } = group;
  const figures = format.route(group);

  function describePlaces(): string {
    if (group.isCancelled) return t('ridePage.cancelled');
    if (freePlaces === null) return '';
    return freePlaces > 0
      ? t('ridePage.places', { count: freePlaces })
      : t('ridePage.full');
  }
  const places = showsPlaces && describePlaces();

  return (
    <li>
      {paceBand && (
        <strong>
          {paceBand.name} · {format.speeds(paceBand)}
        </strong>
      )}
      {figures && <span>{figures}</span>}
      {places && <span className="quiet">{places}</span>}
    </li>
  );
}

interface RidePageProps {
  token: string;
  ride: LinkedRide;
  groups: LinkedPaceGroup[];
}

export default function RidePage({
  token,
  ride,
  groups,
}: RidePageProps): ReactElement {
  const { t, language, settings, userAgent } = usePage();
  const format = createFormat(language, ride);
  const isOpen = !OVER_STATES.includes(ride.state);
  const sketch = sketchRoutes(groups);
  const meeting = { lat: ride.meetLat, lng: ride.meetLng };
  const url = webLink(settings.PUBLIC_URL, 'rideLink', token);
  const head = (
    <>
      <meta property="og:title" content={ride.title} />
      <meta
        property="og:description"
        content={previewDetails(ride, groups, language).join(' · ')}
      />
      <meta
        property="og:image"
        content={`${url}/picture.png?lang=${language}`}
      />
      <meta name="twitter:card" content="summary_large_image" />
    </>
  );

  return (
    <Page title={ride.title} head={head}>
      <h1>{ride.title}</h1>
      <p>
        <strong>{format.dayAndTime(ride.startsAt)}</strong>
      </p>
      {ride.state === 'cancelled' && (
        <p className="tile">
          <strong className="danger">{t('ridePage.isCancelled')}</strong>{' '}
          {ride.reason}
        </p>
      )}
      {isOpen && ride.reason && (
        <p className="tile">{t('ridePage.changed', { reason: ride.reason })}</p>
      )}
      {ride.state === 'finished' && (
        <p className="tile">{t('ridePage.isOver')}</p>
      )}
      {sketch && (
        <svg className="sketch" viewBox="-110 -110 220 220" aria-hidden>
          <path d={sketch} />
        </svg>
      )}
      <ul className="rows">
        <li>
          <span className="quiet">{t('ridePage.meetAt')}</span>
          <a href={mapsLink(meeting, ride.meetLabel, userAgent)}>
            {ride.meetLabel || t('sosPage.openInMaps')}
          </a>
        </li>
        {groups.map(group => (
          <PaceGroupRow
            key={group.id}
            group={group}
            format={format}
            showsPlaces={isOpen}
          />
        ))}
      </ul>
      {ride.notes && <p className="typed">{ride.notes}</p>}
      {isOpen && (
        <>
          <a className="button" href={appLink('rideLink', token)}>
            {t('ridePage.answer')}
          </a>
          <GetTheApp>
            <p>{t('ridePage.noApp')}</p>
          </GetTheApp>
        </>
      )}
    </Page>
  );
}
