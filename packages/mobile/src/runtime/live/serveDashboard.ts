// Puts what the dashboard shows in the store each second, but only while
// somebody can see it. The screen stays on meanwhile, unless the ride is paused.

import { SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import { selectMaySavePower } from '../../recording/restGps';
import type { Core } from '../../services/core';
import { selectShownRideId, viewChanged } from '../../store/riding/live';
import { selectRecordedRideId } from '../../store/riding/recording';
import type { RideGuide } from './startGuide';
import type { LiveRides } from './startLiveRides';

export function serveDashboard(
  { device, store, watch }: Core,
  liveRides: LiveRides,
  rideGuide: RideGuide
): void {
  let isVisible = false;
  let whileShown: Unsubscribe[] = [];

  function publish(rideId: string): void {
    const view = liveRides.view(rideId);
    const isRecorded = selectRecordedRideId(store.getState()) === rideId;
    const guide = isRecorded ? rideGuide.view() : null;
    if (view) store.dispatch(viewChanged({ rideId, view, guide }));
  }

  function serveShownRide(): void {
    whileShown.forEach(stop => stop());
    whileShown = [];
    const rideId = selectShownRideId(store.getState());
    if (!rideId || !isVisible) return;
    whileShown = [device.clock.every(SECOND_MS, () => publish(rideId))];
    if (!selectMaySavePower(store.getState()))
      whileShown.push(device.display.keepAwake());
    publish(rideId);
  }

  watch(selectShownRideId, serveShownRide);
  watch(selectMaySavePower, serveShownRide);
  device.display.watchVisible(visible => {
    isVisible = visible;
    serveShownRide();
  });
}
