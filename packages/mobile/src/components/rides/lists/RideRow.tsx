// One ride in a list, or one event of pace groups: its shape or its day, its
// time, and where the rider stands with it.

import { useNavigation } from '@react-navigation/native';
import type { RideSummary } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/RuntimeContext';
import { joinFacts } from '../../../helpers/facts';
import { isCalledOff, paceGroupName } from '../../../helpers/rides/paceGroups';
import { hasPlan, isOver } from '../../../helpers/rides/rides';
import { useRideTime } from '../../../hooks/rides/useRideTime';
import { useFormat } from '../../../hooks/useFormat';
import BadgedRow from '../../lists/BadgedRow';
import { rideBadge } from '../rideBadges';
import DateTile from './DateTile';
import RidePicture from './RidePicture';

interface RideRowProps {
  ride: RideSummary;
  /** Leads with the day, in place of the route's shape. */
  dated?: boolean;
  /** Without one, a press opens the ride. */
  onPress?(): void;
}

export default function RideRow({
  ride,
  dated,
  onPress,
}: RideRowProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const format = useFormat();
  const navigation = useNavigation();
  const when = useRideTime(ride);
  const badge = rideBadge(t, ride, clock.now());
  const { route, paceGroups, myRsvp, myTrackLines } = ride;
  const riddenM = isOver(ride) ? ride.myDistanceM : null;
  const isEvent = paceGroups.length > 0;
  const isMine =
    myRsvp === 'going' || myRsvp === 'waitlisted' || riddenM !== null;
  const riders = (count: number): string =>
    t(isOver(ride) ? 'rides.riders' : 'rides.going', { count });

  function eventFacts(): string {
    return joinFacts([
      t('planning.paceGroups.count', { count: paceGroups.length }),
      riders(paceGroups.reduce((sum, group) => sum + group.goingCount, 0)),
    ]);
  }

  function rideFacts(): string {
    const distanceM = riddenM ?? route?.distanceM;
    return joinFacts([
      isEvent && paceGroupName(t, ride, paceGroups),
      distanceM !== undefined && format.distance(distanceM),
      hasPlan(ride) && riders(ride.goingCount),
      distanceM === undefined && !isEvent && ride.meetLabel,
    ]);
  }

  function open(): void {
    const screen = riddenM === null ? 'Ride' : 'RideSummary';
    const leaderless = paceGroups.find(group => group.needsLeader);
    // The row then says "Needs a leader", and leads to where one volunteers.
    const target = leaderless && !myRsvp && !isOver(ride) ? leaderless : ride;
    navigation.navigate(screen, { rideId: target.id });
  }

  const facts =
    isEvent && (!isMine || isCalledOff(ride)) ? eventFacts() : rideFacts();
  return (
    <BadgedRow
      title={ride.title}
      detail={`${when}\n${facts}`.trim()}
      leading={
        dated ? (
          <DateTile ride={ride} />
        ) : (
          <RidePicture
            thumbnail={myTrackLines?.length ? myTrackLines : route?.thumbnail}
            glyph={ride.solo ? Bike : MapPin}
          />
        )
      }
      badge={badge}
      onPress={onPress ?? open}
    />
  );
}
