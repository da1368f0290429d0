// Follows the ride being recorded, screen or no screen, and any other ride for
// as long as its dashboard is open.

import { SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import type { Core } from '../services/core';
import { selectIsOffline } from '../store/connection';
import { ridersHeard } from '../store/frames';
import { selectShownRideId } from '../store/live';
import { selectFix } from '../store/readings';
import { selectRecording } from '../store/recording';
import type { RootState } from '../store/reducer';
import { watchLiveRide, type WatchedRide } from './live/watchLiveRide';

function selectRecordedRideId(state: RootState): string | undefined {
  return selectRecording(state)?.rideId;
}

export function syncLiveRide(core: Core): void {
  const { device, listen, store, watch } = core;
  const followed = new Map<string, WatchedRide>();
  let isVisible = false;
  let whileShown: Unsubscribe[] = [];

  function followWantedRides(): void {
    const state = store.getState();
    const myId = state.account.user?.id;
    const wanted = [selectRecordedRideId(state), selectShownRideId(state)];
    for (const [rideId, ride] of followed) {
      if (wanted.includes(rideId)) continue;
      followed.delete(rideId);
      ride.stop();
    }
    for (const rideId of wanted) {
      if (myId && rideId && !followed.has(rideId))
        followed.set(rideId, watchLiveRide(core, myId, rideId));
    }
  }

  /** A view is worked out only while somebody can see it. */
  function serveDashboard(): void {
    whileShown.forEach(stop => stop());
    whileShown = [];
    const rideId = selectShownRideId(store.getState());
    const ride = rideId && isVisible && followed.get(rideId);
    if (!ride) return;
    whileShown = [
      device.display.keepAwake(),
      device.clock.every(SECOND_MS, ride.publish),
    ];
    ride.publish();
  }

  function advanceAll(): void {
    followed.forEach(ride => ride.advance());
  }

  watch(selectRecordedRideId, followWantedRides);
  watch(selectShownRideId, () => {
    followWantedRides();
    serveDashboard();
  });
  device.display.watchVisible(visible => {
    isVisible = visible;
    serveDashboard();
  });
  watch(selectFix, advanceAll);
  watch(selectIsOffline, advanceAll);
  listen({
    actionCreator: ridersHeard,
    effect({ payload: frame }) {
      followed.get(frame.rideId)?.hear(frame.riders);
    },
  });
}
