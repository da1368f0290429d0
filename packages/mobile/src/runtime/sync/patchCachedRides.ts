// Writes regroup points and riders' states into a cached ride. They change too
// often for everyone on the ride to fetch it again each time.

import type { Ride } from '@softpedal/shared';
import { pointsAfter } from '../../outbox/regroupPoints';
import { api } from '../../services/api';
import type { Core } from '../../services/core';
import { selectRide } from '../../services/rides/liveRides';
import { keepCopy } from '../../services/transport/offlineCopies';
import {
  homeChecksTag,
  rideCopyName,
  ridesApi,
} from '../../services/rides/rides';
import { selectMyId } from '../../store/account';
import { liveStateChanged, regroupPointsChanged } from '../../store/frames';
import { isDeliveryOf } from '../../store/outbox';

const isPointDelivery = isDeliveryOf('addRegroupPoint', 'removeRegroupPoint');
const isSignalDelivery = isDeliveryOf('setSignal');

export function patchCachedRides({ device, listen, store }: Core): void {
  function patch(rideId: string, change: (ride: Ride) => void): void {
    store.dispatch(ridesApi.util.updateQueryData('getRide', rideId, change));
  }

  /** In the offline copy too, for what must outlast a relaunch with no network. */
  async function patchAndKeep(
    rideId: string,
    change: (ride: Ride) => void
  ): Promise<void> {
    patch(rideId, change);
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
    effect: ({ payload }) =>
      patchAndKeep(payload.rideId, ride => {
        ride.regroupPoints = payload.points;
      }),
  });
  listen({
    matcher: isPointDelivery,
    async effect({ payload: { entry } }) {
      const { rideId } = entry.command;
      const creatorId = selectMyId(store.getState());
      if (!creatorId) return;
      const maker = { rideId, creatorId };
      await patchAndKeep(rideId, ride => {
        ride.regroupPoints = pointsAfter(ride.regroupPoints, entry, maker);
      });
    },
  });
  listen({
    matcher: isSignalDelivery,
    async effect({ payload: { entry } }) {
      const myId = selectMyId(store.getState());
      await patchAndKeep(entry.command.rideId, ({ attendees }) => {
        const me = attendees.find(({ userId }) => userId === myId);
        if (me) me.signal = entry.command.signal;
      });
    },
  });
}
