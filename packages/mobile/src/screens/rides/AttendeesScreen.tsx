// Everyone on a ride. Its leaders give out places and roles here.

import type { Ride } from '@softpedal/shared';
import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/controls/Button';
import LoadedScreen from '../../components/layout/LoadedScreen';
import MenuSheet from '../../components/layout/MenuSheet';
import Screen from '../../components/layout/Screen';
import AttendeeList, {
  type RoleChange,
} from '../../components/rides/attendees/AttendeeList';
import LeaderPickerSheet from '../../components/rides/attendees/LeaderPickerSheet';
import { useRidePermissions } from '../../hooks/rides/useRidePermissions';
import { useAttempt } from '../../hooks/useAttempt';
import type { ScreenProps } from '../../navigation/types';
import {
  useChangeAttendeeMutation,
  useGetRideQuery,
} from '../../services/rides/rides';

interface AttendeesProps {
  ride: Ride;
}

function Attendees({ ride }: AttendeesProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const may = useRidePermissions(ride);
  const [changeAttendee] = useChangeAttendeeMutation();
  const [isPicking, setIsPicking] = useState(false);
  // On a repeating ride a change waits here until its dates are chosen.
  const [pending, setPending] = useState<RoleChange | null>(null);

  const save = (change: RoleChange, following = false): Promise<boolean> =>
    attempt(changeAttendee({ ...change, id: ride.id, following }).unwrap());
  const changeRole = ride.seriesId ? setPending : save;
  const leaders = [ride, ...ride.paceGroups].flatMap(group => group.leaders);
  const declined = ride.attendees.filter(({ rsvp }) => rsvp === 'declined');

  return (
    <Screen
      title={t('rides.attendees.title')}
      scrolls={false}
      footer={
        may.manage &&
        may.join && (
          <Button
            look="secondary"
            glyph={Star}
            label={t('attendance.nameLeader')}
            onPress={() => setIsPicking(true)}
          />
        )
      }
    >
      <AttendeeList ride={ride} onRoleChange={changeRole} />
      {isPicking && (
        <LeaderPickerSheet
          excludedIds={[...leaders, ...declined].map(({ userId }) => userId)}
          onPick={({ id }) => changeRole({ userId: id, role: 'leader' })}
          onClose={() => setIsPicking(false)}
        />
      )}
      {pending && (
        <MenuSheet
          title={t('planning.scope.whichDates')}
          items={[
            {
              glyph: Calendar,
              label: t('planning.scope.thisDate'),
              onPress: () => save(pending),
            },
            {
              glyph: Repeat,
              label: t('planning.scope.following'),
              onPress: () => save(pending, true),
            },
          ]}
          onClose={() => setPending(null)}
        />
      )}
    </Screen>
  );
}

export default function AttendeesScreen({
  route,
}: ScreenProps<'Attendees'>): ReactElement {
  return (
    <LoadedScreen query={useGetRideQuery(route.params.rideId)}>
      {ride => <Attendees ride={ride} />}
    </LoadedScreen>
  );
}
