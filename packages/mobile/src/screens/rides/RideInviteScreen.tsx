// Chooses whom to invite. For a saved ride it sends the invitations; for a new
// one it hands the choice back to the editor.

import { skipToken } from '@reduxjs/toolkit/query';
import type { Ride } from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import InviteeList from '../../components/rides/attendees/InviteeList';
import { countInvitees, NOBODY } from '../../helpers/rides/rides';
import { useManagesRide } from '../../hooks/rides/useRidePermissions';
import { useAttempt } from '../../hooks/useAttempt';
import { useLeave } from '../../hooks/useLeave';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import {
  useGetRideQuery,
  useInviteToRideMutation,
} from '../../services/rides/rides';

function countInvited(ride?: Ride): number {
  return ride?.attendees.filter(({ rsvp }) => rsvp === 'invited').length ?? 0;
}

export default function RideInviteScreen({
  navigation,
  route,
}: ScreenProps<'RideInvite'>): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const leave = useLeave();
  const toast = useToast();
  const { rideId } = route.params;
  const [invitees, setInvitees] = useState(route.params.invitees ?? NOBODY);
  const ride = useGetRideQuery(rideId ?? skipToken).currentData;
  const [inviteToRide, { isLoading }] = useInviteToRideMutation();
  const manages = useManagesRide(ride);
  // A leader may ask again someone who has declined.
  const answered = ride?.attendees.filter(
    ({ rsvp }) => !manages || rsvp !== 'declined'
  );

  async function send(id: string): Promise<void> {
    const after = await inviteToRide({ ...invitees, id }).unwrap();
    // Others are not always shown who is invited.
    const addedNobody = manages && countInvited(after) === countInvited(ride);
    toast(t(addedNobody ? 'attendance.nobodyNew' : 'rides.invite.sent'));
    leave();
  }

  return (
    <Screen
      title={t('rides.invite.title')}
      scrolls={false}
      footer={
        rideId ? (
          <Button
            label={t('rides.invite.send')}
            disabled={countInvitees(invitees) === 0}
            busy={isLoading}
            onPress={() => attempt(send(rideId))}
          />
        ) : (
          <Button
            label={t('common.done')}
            onPress={() =>
              navigation.popTo('RideEditor', { invitees }, { merge: true })
            }
          />
        )
      }
    >
      <InviteeList
        chosen={invitees}
        attendees={answered ?? []}
        onChange={setInvitees}
      />
    </Screen>
  );
}
