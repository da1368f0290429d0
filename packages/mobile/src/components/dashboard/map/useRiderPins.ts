// The riders as pins for the map, with my own arrow last. Mine and an SOS are
// larger than the rest.

import { riderMarkers } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useTranslation } from 'react-i18next';
import { metresPerPoint } from '../../../helpers/dashboard/uncoverPins';
import { useRiders } from '../../../hooks/dashboard/useRiders';
import { useMe } from '../../../hooks/useMe';
import { useAppSelector } from '../../../hooks/useStore';
import { selectGuideView, selectLiveView } from '../../../store/riding/live';
import type { Pin } from '../../map/MapCanvas';
import { PIN_SIZE } from '../../map/PinDisc';
import { useRiderDisc } from './useRiderDisc';

const LARGE_PIN = 42;

export function useRiderPins(rideId: string, zoom: number): Pin[] {
  const { t } = useTranslation();
  const me = useMe();
  const riderOf = useRiders(rideId);
  const discOf = useRiderDisc(rideId);
  const { riders } = useAppSelector(state => selectLiveView(state, rideId));
  const { heading } = useAppSelector(state => selectGuideView(state, rideId));
  const anyPoint = riders.find(({ point }) => point)?.point;
  const myPoint = riders.find(({ isMe }) => isMe)?.point;
  if (!anyPoint) return [];

  const markers = riderMarkers(
    riders,
    PIN_SIZE * metresPerPoint(zoom, anyPoint)
  );
  const pins = markers.map(({ kind, userIds, lat, lng }): Pin => {
    const names = userIds.map(id => riderOf(id).displayName).join(', ');
    return {
      ...discOf({ kind, userIds }),
      id: `riders-${userIds[0]}`,
      position: { lat, lng },
      size: kind === 'sos' ? LARGE_PIN : PIN_SIZE,
      accessibilityLabel: t(`dashboard.map.markers.${kind}`, { names }),
    };
  });
  if (myPoint) {
    pins.push({
      id: 'me',
      position: myPoint,
      fill: 'accentFill',
      glyph: heading === null ? Bike : Navigation2,
      heading: heading ?? undefined,
      size: LARGE_PIN,
      accessibilityLabel: me.displayName,
    });
  }
  return pins;
}
