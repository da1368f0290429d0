// Writes regroup points and riders' states into a cached ride. They change too
// often for everyone on the ride to fetch it again each time.

import type { RegroupPoint, Ride } from '@softpedal/shared';
import { pointsAfter } from '../outbox/regroupPoints';
import { api } from '../services/api';
import type { Core } from '../services/core';
import { selectRide } from '../services/liveRides';
import { keepCopy } from '../services/offlineCopies';
import { homeChecksTag, rideCopyName, ridesApi } from '../services/rides';
import { liveStateChanged, regroupPointsChanged } from '../store/frames';
import { isDeliveryOf } from '../store/outbox';

const isPointDelivery = isDeliveryOf('addRegroupPoint', 'removeRegroupPoint');

export function patchCachedRides({ device, listen, store }: Core): void {
  function patch(rideId: string, change: (ride: Ride) => void): void {
    store.dispatch(ridesApi.util.updateQueryData('getRide', rideId, change));
  }

  /** In the offline copy too, since they must outlast a relaunch with no signal. */
  async function changePoints(
    rideId: string,
    change: (points: RegroupPoint[]) => RegroupPoint[]
  ): Promise<void> {
    patch(rideId, ride => {
      ride.regroupPoints = change(ride.regroupPoints);
    });
    const changed = selectRide(store.getState(), rideId);
    if (changed) await keepCopy(device, rideCopyName(rideId), changed);
  }

  listen({
    actionCreator: liveStateChanged,
    effect({ payload: { rideId, userId, liveState, phase } }) {
      patch(rideId, ({ attendees }) => {
        const attendee = attendees.find(each => each.userId === userId);
        if (attendee) Object.assign(attendee, { liveState, phase });
      });
      store.dispatch(api.util.invalidateTags([homeChecksTag(rideId)]));
    },
  });
  listen({
    actionCreator: regroupPointsChanged,
    effect: ({ payload }) => changePoints(payload.rideId, () => payload.points),
  });
  listen({
    matcher: isPointDelivery,
    async effect({ payload: { entry } }) {
      const { rideId } = entry.command;
      const creatorId = store.getState().account.user?.id;
      if (!creatorId) return;
      await changePoints(rideId, points =>
        pointsAfter(points, entry, { rideId, creatorId })
      );
    },
  });
}
