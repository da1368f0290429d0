// The faces and the count of who is on a ride, with a way to invite more.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../helpers/facts';
import { isOver } from '../../../helpers/rides/rides';
import { useRidePermissions } from '../../../hooks/rides/useRidePermissions';
import { spacing, target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Faces from '../../basics/Faces';
import Button from '../../controls/Button';
import Touchable from '../../controls/Touchable';

interface AttendeeStripProps {
  ride: Ride;
}

const MAX_FACES = 4;

export default function AttendeeStrip({
  ride,
}: AttendeeStripProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const may = useRidePermissions(ride);
  const going = ride.attendees.filter(({ rsvp }) => rsvp === 'going');
  const invited = ride.attendees.filter(({ rsvp }) => rsvp === 'invited');
  const { goingCount, waitingCount, maxRiders: places } = ride;
  const counts = isOver(ride)
    ? [t('rides.riders', { count: goingCount })]
    : [
        places === null
          ? t('rides.going', { count: goingCount })
          : t('attendance.goingOf', { going: goingCount, places }),
        waitingCount > 0 && t('attendance.waiting', { count: waitingCount }),
        invited.length > 0 && t('rides.invited', { count: invited.length }),
      ];
  const label = joinFacts(counts);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate('Attendees', { rideId: ride.id })}
        style={[styles.row, styles.fill]}
      >
        <Faces riders={going.slice(0, MAX_FACES)} />
        <AppText variant="small" color="quiet" style={styles.fill}>
          {label}
        </AppText>
      </Touchable>
      {may.invite && (
        <Button
          look="text"
          label={t('rides.invite.title')}
          onPress={() => navigation.navigate('RideInvite', { rideId: ride.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    minHeight: target.thumb,
  },
  fill: { flex: 1 },
});
