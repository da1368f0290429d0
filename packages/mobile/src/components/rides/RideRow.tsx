// One ride in a list: its shape, its time, and where the rider stands with it.

import { useNavigation } from '@react-navigation/native';
import type { RideSummary } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../helpers/facts';
import {
  hasPlan,
  isOver,
  rideBadgeOf,
  type RideBadge,
} from '../../helpers/rides';
import { useRideTime } from '../../hooks/rides/useRideTime';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme/tones';
import Badge from '../basics/Badge';
import Row from '../lists/Row';
import RidePicture from './RidePicture';

interface RideRowProps {
  ride: RideSummary;
  /** Without one, a press opens the ride. */
  onPress?(): void;
}

const TONES: Record<RideBadge, Tone> = {
  cancelled: 'danger',
  notSaved: 'warning',
  underWay: 'warning',
  going: 'good',
  waitlisted: 'warning',
  invited: 'accent',
  declined: 'quiet',
};

export default function RideRow({ ride, onPress }: RideRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const when = useRideTime(ride);
  const badge = rideBadgeOf(ride);
  const { route, goingCount: count } = ride;
  const riddenM = isOver(ride) ? ride.myDistanceM : null;
  const distanceM = riddenM ?? route?.distanceM;

  const facts = [
    distanceM !== undefined && format.distance(distanceM),
    hasPlan(ride) &&
      t(isOver(ride) ? 'rides.riders' : 'rides.going', { count }),
    distanceM === undefined && ride.meetLabel,
  ];

  function open(): void {
    const screen = riddenM === null ? 'Ride' : 'RideSummary';
    navigation.navigate(screen, { rideId: ride.id });
  }

  return (
    <Row
      title={ride.title}
      detail={`${when}\n${joinFacts(facts)}`.trim()}
      leading={
        <RidePicture
          thumbnail={route?.thumbnail}
          glyph={ride.solo ? Bike : MapPin}
        />
      }
      trailing={
        badge && (
          <Badge label={t(`rides.standings.${badge}`)} tone={TONES[badge]} />
        )
      }
      onPress={onPress ?? open}
    />
  );
}
