// The map with the route, the regroup points and everyone on the ride.

import type { LatLng } from '@softpedal/shared';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { meetingPointOf } from '../../../helpers/rides';
import {
  useLiveCamera,
  type MapFocus,
} from '../../../hooks/dashboard/useLiveCamera';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useRiderPins } from './useRiderPins';
import { useTrail } from '../../../hooks/dashboard/useTrail';
import { useMyPosition } from '../../../hooks/useMyPosition';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRegroupPoints } from '../../../outbox/regroupPoints';
import { selectPreparedRoute, selectRide } from '../../../services/liveRides';
import MapCanvas, { type Line, type Pin } from '../../map/MapCanvas';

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
  const wording = useLiveWording();
  const camera = useLiveCamera(rideId, focus);
  const riderPins = useRiderPins(rideId);
  const trail = useTrail(rideId);
  const { position } = useMyPosition();
  const ride = useAppSelector(state => selectRide(state, rideId));
  const route = useAppSelector(state => selectPreparedRoute(state, rideId));
  const points = useAppSelector(state => selectRegroupPoints(state, rideId));
  const meetingPoint = ride && meetingPointOf(ride);

  const places = points.map((point): Pin => ({
    id: point.id,
    position: { lat: point.lat, lng: point.lng },
    fill: 'goodFill',
    glyph: Flag,
    accessibilityLabel: wording.pointName(point),
    onPress: () => onOpenPoint(point.id),
  }));
  if (meetingPoint) {
    places.unshift({
      id: 'meeting-point',
      position: meetingPoint,
      fill: 'inkFill',
      glyph: MapPin,
      accessibilityLabel: t('rides.meeting.title'),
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
  const lines = trail.map((line, index): Line => ({
    id: `trail-${index}`,
    points: line,
    color: 'quiet',
    width: 3,
  }));
  if (route) lines.push({ id: 'route', points: route.points });
  const mayDropPoints = isRiding || ride?.myRsvp === 'going';

  return (
    <MapCanvas
      camera={camera}
      pins={[...places, ...riderPins]}
      lines={lines}
      onPan={onPan}
      onLongPress={mayDropPoints ? onLongPress : undefined}
    />
  );
}
