// Sends the ride editor's work to the server. Each call is harmless twice, so a
// save that fails half way can be tried again.

import type {
  CancelRequest,
  InvitationRequest,
  RideSummary,
} from '@softpedal/shared';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { managesEvent } from '../../helpers/rides/paceGroups';
import {
  hasFields,
  type RideEdits,
  type RidePlan,
} from '../../helpers/rides/rideEdits';
import { countInvitees } from '../../helpers/rides/rides';
import {
  useAddPaceGroupMutation,
  useChangeRideMutation,
  useCreateRideMutation,
  useInviteToRideMutation,
} from '../../services/rides/rides';
import { useFailureText } from '../useFailureText';
import { useMe } from '../useMe';
import { useToast } from '../useToast';

interface RideSaver {
  /** Gives the new ride's id. */
  create(plan: RidePlan, invitees: InvitationRequest): Promise<string>;
  change(
    ride: RideSummary,
    edits: RideEdits,
    answers: CancelRequest
  ): Promise<void>;
}

export function useSaveRide(): RideSaver {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const toast = useToast();
  const failureText = useFailureText();
  const me = useMe();
  const [createRide] = useCreateRideMutation();
  const [changeRide] = useChangeRideMutation();
  const [addPaceGroup] = useAddPaceGroupMutation();
  const [inviteToRide] = useInviteToRideMutation();
  const hasTried = useRef(false);

  const change: RideSaver['change'] = async (
    ride,
    { event, changed, added, repeat },
    answers
  ) => {
    const { id } = ride;
    const { following, reason } = answers;
    // In one call with the event's, so that its riders get one notice.
    const own = changed.find(group => group.id === id);
    if (own || hasFields(event))
      await changeRide({ ...event, ...own, ...answers, id }).unwrap();
    for (const group of added)
      await addPaceGroup({ ...group, following, besideId: id }).unwrap();
    for (const group of changed.filter(other => other !== own))
      await changeRide({ ...group, following, reason }).unwrap();
    if (repeat !== undefined)
      await changeRide({
        id,
        repeat,
        allGroups: managesEvent(ride, me.id),
      }).unwrap();
  };

  const create: RideSaver['create'] = async (
    { event, paceGroups, repeat },
    invitees
  ) => {
    const [first, ...otherGroups] = paceGroups;
    if (!first) throw new Error('A ride has at least one pace group.');
    const { id } = first;
    // A try whose answer was lost may have made the ride from an older draft.
    const mayExist = hasTried.current;
    hasTried.current = true;
    const ride = await createRide({
      ...event,
      ...first,
      otherGroups,
      repeat,
      timeZone: locale.timeZone(),
    }).unwrap();
    if (mayExist) {
      const edits = { event, changed: paceGroups, added: otherGroups, repeat };
      await change(ride, edits, { following: true, allGroups: true });
    }

    if (countInvitees(invitees) > 0) {
      const { error } = await inviteToRide({ ...invitees, id });
      if (error)
        toast(t('rides.invite.notSent', { reason: failureText(error) }));
    }
    return id;
  };

  return { create, change };
}
