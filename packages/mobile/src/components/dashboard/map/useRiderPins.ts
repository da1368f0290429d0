// The riders as pins: initials for one, a count for a cluster, a bike for me.

import type { RiderMarker } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { initials } from '../../../helpers/names';
import { useRiders } from '../../../hooks/dashboard/useRiders';
import { useMe } from '../../../hooks/useMe';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLiveView } from '../../../store/live';
import type { Pin } from '../../map/MapCanvas';
import { MARKER_FILLS } from './markerLooks';

const LARGE_PIN = 42;

export function useRiderPins(rideId: string): Pin[] {
  const { t } = useTranslation();
  const me = useMe();
  const riderOf = useRiders(rideId);
  const { markers } = useAppSelector(state => selectLiveView(state, rideId));

  function toPin({ kind, userIds, lat, lng }: RiderMarker): Pin {
    const names = userIds.map(id => riderOf(id).displayName).join(', ');
    const holdsMe = userIds.includes(me.id);
    const pin = {
      id: `riders-${holdsMe ? me.id : userIds[0]}`,
      position: { lat, lng },
      fill: MARKER_FILLS[kind],
      size: holdsMe || kind === 'sos' ? LARGE_PIN : undefined,
      accessibilityLabel: t(`dashboard.map.markers.${kind}`, { names }),
    };
    if (kind === 'sos') return { ...pin, text: t('dashboard.status.sos') };
    if (userIds.length > 1) return { ...pin, text: String(userIds.length) };
    return holdsMe
      ? { ...pin, glyph: Bike }
      : { ...pin, text: initials(names) };
  }

  return markers.map(toPin);
}
