// Saves the editor's ride and sends its invitations.

import type { InvitationRequest } from '@softpedal/shared';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useDevice } from '../../context/RuntimeContext';
import type { Meeting, RideForm } from '../../helpers/rideForm';
import { countInvitees } from '../../helpers/rides';
import {
  useChangeRideMutation,
  useCreateRideMutation,
  useInviteToRideMutation,
} from '../../services/rides';
import { useFailureText } from '../useFailureText';
import { useToast } from '../useToast';

interface RideSaver {
  rideId: string;
  save(
    form: RideForm,
    meeting: Meeting,
    invitees: InvitationRequest
  ): Promise<void>;
}

/** Without the id of a saved ride, it makes a new one. */
export function useSaveRide(savedId: string | undefined): RideSaver {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const toast = useToast();
  const failureText = useFailureText();
  const [createRide] = useCreateRideMutation();
  const [changeRide] = useChangeRideMutation();
  const [inviteToRide] = useInviteToRideMutation();
  const [id] = useState(() => savedId ?? uuid());
  const hasTried = useRef(false);

  return {
    rideId: id,
    async save(form, { lat, lng, label }, invitees) {
      const plan = {
        ...form,
        id,
        meetLat: lat,
        meetLng: lng,
        meetLabel: label,
      };
      // A try whose answer was lost may have made the ride from an older draft.
      const mayExist = savedId !== undefined || hasTried.current;
      hasTried.current = true;
      if (!savedId)
        await createRide({ ...plan, timeZone: locale.timeZone() }).unwrap();
      if (mayExist) await changeRide(plan).unwrap();

      if (countInvitees(invitees) === 0) return;
      const { error } = await inviteToRide({ ...invitees, id });
      if (error)
        toast(t('rides.invite.notSent', { reason: failureText(error) }));
    },
  };
}
