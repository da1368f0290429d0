// Chooses whom to invite. For a saved ride it sends the invitations; for a new
// one it hands the choice back to the editor.

import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import InviteeList from '../../components/rides/InviteeList';
import { countInvitees, NOBODY } from '../../helpers/rides';
import { useAttempt } from '../../hooks/useAttempt';
import { useLeave } from '../../hooks/useLeave';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { useGetRideQuery, useInviteToRideMutation } from '../../services/rides';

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

  async function send(id: string): Promise<void> {
    if (!(await attempt(inviteToRide({ ...invitees, id }).unwrap()))) return;
    toast(t('rides.invite.sent'));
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
            onPress={() => send(rideId)}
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
        attendees={ride?.attendees ?? []}
        onChange={setInvitees}
      />
    </Screen>
  );
}
