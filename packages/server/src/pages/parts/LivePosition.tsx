// Where a rider is, on a live page: the map, the place and the age of the fix.

import { MINUTE_MS, type SosPosition } from '@softpedal/shared';
import type { ReactElement } from 'react';
import type { Road } from '../../services/places/roads';
import { usePage } from '../PageContext';
import RoadMap from './RoadMap';
import { timeAgo } from './timeAgo';

interface LivePositionProps {
  position: SosPosition | null;
  roads: Road[];
  isUrgent?: boolean;
}

function FixAge({ ageMs }: { ageMs: number }): ReactElement {
  const { t, language } = usePage();
  const ago = timeAgo(ageMs, language);
  return ageMs < MINUTE_MS ? (
    <p className="quiet">{t('sosPage.fixAge', { ago })}</p>
  ) : (
    <p className="warning">{t('sosPage.oldFixAge', { ago })}</p>
  );
}

/** Its parts are there with no position too, for the script to fill later. */
export default function LivePosition({
  position,
  roads,
  isUrgent = false,
}: LivePositionProps): ReactElement {
  const { t } = usePage();
  const address = position?.address;
  return (
    <>
      <div id="map">
        {position && roads.length > 0 && (
          <figure>
            <RoadMap
              centre={position}
              roads={roads}
              label={t('sosPage.mapLabel')}
              isUrgent={isUrgent}
            />
            <figcaption>{t('sosPage.mapCredit')}</figcaption>
          </figure>
        )}
      </div>
      <div id="place">
        {address && (
          <h2 className="address">{t('sosPage.near', { address })}</h2>
        )}
        {position && (
          <p className="coordinates">
            {position.lat.toFixed(5)}, {position.lng.toFixed(5)}
          </p>
        )}
      </div>
      <div id="age">{position && <FixAge ageMs={position.ageMs} />}</div>
    </>
  );
}
