// The map with the route, my detour, the ride's places and everyone on it.

import type { LatLng } from '@softpedal/shared';
import Crosshair from 'lucide-react-native/icons/crosshair';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { uncoverPins } from '../../../helpers/dashboard/uncoverPins';
import {
  RIDING_ZOOM,
  useLiveCamera,
  type MapFocus,
} from '../../../hooks/dashboard/useLiveCamera';
import { useDestinationName } from '../../../hooks/dashboard/useDestinationName';
import { useTrail } from '../../../hooks/dashboard/useTrail';
import { useMyPosition } from '../../../hooks/map/useMyPosition';
import { useAppSelector } from '../../../hooks/useStore';
import {
  selectPreparedRoute,
  selectRide,
} from '../../../services/rides/liveRides';
import { selectGuideView } from '../../../store/riding/live';
import MapCanvas, { type Line } from '../../map/MapCanvas';
import { routeLines } from '../../routes/routeLines';
import { PIN_SIZE } from '../../map/PinDisc';
import { usePlacePins } from './usePlacePins';
import { useRiderPins } from './useRiderPins';

interface LiveMapProps {
  rideId: string;
  isRiding: boolean;
  focus: MapFocus;
  onPan(): void;
  onLongPress(spot: LatLng): void;
  onOpenPoint(pointId: string): void;
}

export default function LiveMap({
  rideId,
  isRiding,
  focus,
  onPan,
  onLongPress,
  onOpenPoint,
}: LiveMapProps): ReactElement {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(RIDING_ZOOM);
  const camera = useLiveCamera(rideId, focus);
  const places = usePlacePins(rideId, onOpenPoint);
  const riders = useRiderPins(rideId, zoom);
  const trail = useTrail(rideId);
  const nameOf = useDestinationName(rideId);
  const { position } = useMyPosition();
  const ride = useAppSelector(state => selectRide(state, rideId));
  const route = useAppSelector(state => selectPreparedRoute(state, rideId));
  const { detour, heading } = useAppSelector(state =>
    selectGuideView(state, rideId)
  );

  if (detour) {
    places.unshift({
      id: 'detour-target',
      position: detour.target,
      fill: 'inkFill',
      glyph: Crosshair,
      accessibilityLabel: nameOf(detour.destination),
    });
  }
  if (position && !isRiding) {
    places.push({
      id: 'watcher',
      position,
      fill: 'inkFill',
      glyph: UserRound,
      accessibilityLabel: t('common.myLocation'),
    });
  }
  const pins = [...places, ...riders].map(pin => ({ size: PIN_SIZE, ...pin }));
  const lines = trail.map((line, index): Line => ({
    id: `trail-${index}`,
    points: line,
    color: 'quiet',
    width: 3,
  }));
  const planned = useMemo(() => (route ? routeLines(route) : []), [route]);
  lines.push(...planned);
  if (detour?.points) {
    lines.push({ id: 'detour', points: detour.points, color: 'warning' });
  }
  const mayDropPoints = isRiding || ride?.myRsvp === 'going';

  return (
    <MapCanvas
      camera={camera}
      pins={uncoverPins(pins, { zoom, heading: heading ?? 0 })}
      lines={lines}
      onPan={onPan}
      onZoom={setZoom}
      onLongPress={mayDropPoints ? onLongPress : undefined}
    />
  );
}
