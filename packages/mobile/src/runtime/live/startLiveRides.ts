// Follows the ride being recorded, screen or no screen, and any other ride for
// as long as its dashboard is open.

import type { LiveGroup, LiveView } from '@softpedal/shared';
import type { Client } from '../../outbox/client';
import { selectMyId } from '../../store/account';
import { selectIsOffline } from '../../store/connection';
import { ridersHeard } from '../../store/frames';
import { selectShownRideId } from '../../store/riding/live';
import { selectFix } from '../../store/riding/readings';
import { selectRecordedRideId } from '../../store/riding/recording';
import { watchLiveRide, type WatchedRide } from './watchLiveRide';

export interface LiveRides {
  recordedGroup(): LiveGroup | undefined;
  view(rideId: string): LiveView | undefined;
}

export function startLiveRides(client: Client): LiveRides {
  const { listen, store, watch } = client;
  const followed = new Map<string, WatchedRide>();

  function followWantedRides(): void {
    const state = store.getState();
    const myId = selectMyId(state);
    const wanted = [selectRecordedRideId(state), selectShownRideId(state)];
    for (const [rideId, ride] of followed) {
      if (wanted.includes(rideId)) continue;
      followed.delete(rideId);
      ride.stop();
    }
    for (const rideId of wanted) {
      if (myId && rideId && !followed.has(rideId))
        followed.set(rideId, watchLiveRide(client, myId, rideId));
    }
  }

  function advanceAll(): void {
    followed.forEach(ride => ride.advance());
  }

  watch(selectRecordedRideId, followWantedRides);
  watch(selectShownRideId, followWantedRides);
  watch(selectFix, advanceAll);
  watch(selectIsOffline, advanceAll);
  listen({
    actionCreator: ridersHeard,
    effect({ payload: frame }) {
      followed.get(frame.rideId)?.hear(frame.riders);
    },
  });

  return {
    recordedGroup() {
      const rideId = selectRecordedRideId(store.getState());
      return rideId ? followed.get(rideId)?.group() : undefined;
    },
    view: rideId => followed.get(rideId)?.view(),
  };
}
