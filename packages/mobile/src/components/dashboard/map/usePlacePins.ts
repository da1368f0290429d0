// The ride's places as pins: the meeting point, planned stops and regroup points.

import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { meetingPointOf } from '../../../helpers/rides/rides';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRegroupPoints } from '../../../outbox/regroupPoints';
import {
  selectPreparedRoute,
  selectRide,
} from '../../../services/rides/liveRides';
import { selectLiveView } from '../../../store/riding/live';
import type { Pin } from '../../map/MapCanvas';
import { plannedStopPins } from '../../map/plannedStopPins';

export function usePlacePins(
  rideId: string,
  onOpenPoint: (pointId: string) => void
): Pin[] {
  const { t } = useTranslation();
  const wording = useLiveWording();
  const ride = useAppSelector(state => selectRide(state, rideId));
  const route = useAppSelector(state => selectPreparedRoute(state, rideId));
  const points = useAppSelector(state => selectRegroupPoints(state, rideId));
  const { rollCalls } = useAppSelector(state => selectLiveView(state, rideId));
  const meetingPoint = ride && meetingPointOf(ride);
  const pins: Pin[] = [];

  if (meetingPoint) {
    pins.push({
      id: 'meeting-point',
      position: meetingPoint,
      fill: 'inkFill',
      glyph: MapPin,
      accessibilityLabel: t('rides.meeting.title'),
    });
  }
  if (route) pins.push(...plannedStopPins(t, route));
  for (const point of points) {
    const call = rollCalls.find(one => one.point.id === point.id);
    pins.push({
      id: point.id,
      position: { lat: point.lat, lng: point.lng },
      fill: call?.isRetired ? 'quietFill' : 'goodFill',
      glyph: Flag,
      accessibilityLabel: wording.pointName(point),
      onPress: () => onOpenPoint(point.id),
    });
  }
  return pins;
}
