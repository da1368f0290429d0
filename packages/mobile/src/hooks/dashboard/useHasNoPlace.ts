// Whether I am recording a ride that was full, or that I have been taken off.

import { toFailure } from '../../helpers/failure';
import { useGetRideQuery } from '../../services/rides/rides';
import { selectRecordingOf } from '../../store/riding/recording';
import { useAppSelector } from '../useStore';

export function useHasNoPlace(rideId: string): boolean {
  const { currentData: ride, error } = useGetRideQuery(rideId);
  const isRecordingWithOthers = useAppSelector(
    state => selectRecordingOf(state, rideId)?.solo === false
  );
  const isTakenOff = ride?.trackOnly || toFailure(error).code === 'not_found';
  return isRecordingWithOthers && (isTakenOff || ride?.myRsvp === 'waitlisted');
}
