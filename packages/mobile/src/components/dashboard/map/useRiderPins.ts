// The riders as pins for the map. Mine and an SOS are larger than the rest.

import { useTranslation } from 'react-i18next';
import type { Pin } from '../../map/MapCanvas';
import { selectLiveView } from '../../../store/live';
import { useMe } from '../../../hooks/useMe';
import { useAppSelector } from '../../../hooks/useStore';
import { useRiderDisc } from './useRiderDisc';
import { useRiders } from '../../../hooks/dashboard/useRiders';

const LARGE_PIN = 42;

export function useRiderPins(rideId: string): Pin[] {
  const { t } = useTranslation();
  const me = useMe();
  const riderOf = useRiders(rideId);
  const discOf = useRiderDisc(rideId);
  const { markers } = useAppSelector(state => selectLiveView(state, rideId));

  return markers.map(({ kind, userIds, lat, lng }) => {
    const names = userIds.map(id => riderOf(id).displayName).join(', ');
    const holdsMe = userIds.includes(me.id);
    return {
      ...discOf({ kind, userIds }),
      id: `riders-${holdsMe ? me.id : userIds[0]}`,
      position: { lat, lng },
      size: holdsMe || kind === 'sos' ? LARGE_PIN : undefined,
      accessibilityLabel: t(`dashboard.map.markers.${kind}`, { names }),
    };
  });
}
