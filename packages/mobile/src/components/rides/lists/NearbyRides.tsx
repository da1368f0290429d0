// Public rides around the rider, or a request for their location.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyPosition } from '../../../hooks/map/useMyPosition';
import EmptyState from '../../states/EmptyState';
import Spinner from '../../states/Spinner';
import RideList from './RideList';

/** To about a kilometre: enough to search from, and nobody's front door. */
const roughly = (degrees: number): number => Number(degrees.toFixed(2));

export default function NearbyRides(): ReactElement {
  const { t } = useTranslation();
  const { position, isLocating, locate } = useMyPosition();
  if (isLocating) return <Spinner />;
  if (!position) {
    return (
      <EmptyState
        glyph={MapPinOff}
        title={t('rides.noLocation.title')}
        message={t('rides.noLocation.message')}
        action={{ label: t('rides.noLocation.action'), onPress: locate }}
      />
    );
  }
  return (
    <RideList
      empty="nearby"
      search={{
        scope: 'nearby',
        when: 'upcoming',
        lat: roughly(position.lat),
        lng: roughly(position.lng),
      }}
    />
  );
}
