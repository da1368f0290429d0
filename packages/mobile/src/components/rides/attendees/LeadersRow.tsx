// Who leads a ride and who rides at the back, or a way to volunteer.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { leadersText } from '../../../helpers/rides/paceGroups';
import { useMayEndRole } from '../../../hooks/rides/useMayEndRole';
import { useRidePermissions } from '../../../hooks/rides/useRidePermissions';
import { useAttempt } from '../../../hooks/useAttempt';
import { useMe } from '../../../hooks/useMe';
import { useChangeAttendeeMutation } from '../../../services/rides/rides';
import Button from '../../controls/Button';
import BadgedRow from '../../lists/BadgedRow';
import { placesBadge } from '../rideBadges';
import LeaderFace from './LeaderFace';

interface LeadersRowProps {
  ride: Ride;
}

export default function LeadersRow({
  ride,
}: LeadersRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const me = useMe();
  const may = useRidePermissions(ride);
  const mayEndRole = useMayEndRole();
  const [changeAttendee, { isLoading }] = useChangeAttendeeMutation();
  const { front, back } = leadersText(t, ride);
  const places = may.volunteer ? null : placesBadge(t, ride);
  if (!front && !ride.needsLeader) return null;

  async function volunteer(): Promise<void> {
    if (!(await mayEndRole(ride, 'going'))) return;
    await attempt(
      changeAttendee({ id: ride.id, userId: me.id, role: 'leader' }).unwrap()
    );
  }

  return (
    <BadgedRow
      leading={<LeaderFace group={ride} />}
      title={front || t('attendance.needsLeader')}
      detail={back}
      badge={places}
      control={
        may.volunteer && (
          <Button
            look="text"
            label={t('attendance.volunteer')}
            busy={isLoading}
            onPress={volunteer}
          />
        )
      }
      onPress={() => navigation.navigate('Attendees', { rideId: ride.id })}
    />
  );
}
