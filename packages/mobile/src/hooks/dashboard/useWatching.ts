// Who follows the ride without riding it, and whether I must start to see it.
// Both change with the time, so they are read again with each new view.

import { mustStartToSee, onlyWatching } from '@softpedal/shared';
import { shallowEqual } from 'react-redux';
import { useDevice } from '../../context/RuntimeContext';
import { selectRide } from '../../services/rides/liveRides';
import { useMe } from '../useMe';
import { useAppSelector } from '../useStore';

interface Watching {
  mustStart: boolean;
  watcherNames: string;
}

export function useWatching(rideId: string): Watching {
  const { clock } = useDevice();
  const me = useMe();
  return useAppSelector(state => {
    const ride = selectRide(state, rideId);
    const watchers = ride ? onlyWatching(ride, me.id, clock.now()) : [];
    return {
      mustStart: ride !== undefined && mustStartToSee(ride, me.id, clock.now()),
      watcherNames: watchers.map(rider => rider.displayName).join(', '),
    };
  }, shallowEqual);
}
