// Answers a ride, asking first if that would end my role or hide my SOS.

import type { RideSummary, RsvpRequest } from '@softpedal/shared';
import { useAnswerRideMutation } from '../../services/rides/rides';
import { useMayLeaveRide } from '../safety/useMayLeaveRide';
import { useMayEndRole } from './useMayEndRole';

export function useAnswerRide(): (
  ride: RideSummary,
  rsvp: RsvpRequest['rsvp']
) => Promise<void> {
  const mayLeaveRide = useMayLeaveRide();
  const mayEndRole = useMayEndRole();
  const [answerRide] = useAnswerRideMutation();

  return async (ride, rsvp) => {
    if (rsvp === 'declined' && !(await mayLeaveRide(ride.id))) return;
    if (await mayEndRole(ride, rsvp))
      await answerRide({ id: ride.id, rsvp }).unwrap();
  };
}
