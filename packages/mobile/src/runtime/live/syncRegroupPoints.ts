// Writes regroup points into the cached ride, and its offline copy, as soon as
// the server has them.

import type { RegroupPoint } from '@softpedal/shared';
import { pointsAfter } from '../../outbox/regroupPoints';
import type { Core } from '../../services/core';
import { selectRide } from '../../services/liveRides';
import { keepCopy } from '../../services/offlineCopies';
import { rideCopyName, ridesApi } from '../../services/rides';
import { frameReceived } from '../../store/actions';
import { isDeliveryOf } from '../../store/outbox';

const isPointDelivery = isDeliveryOf('addRegroupPoint', 'removeRegroupPoint');

export function syncRegroupPoints({ device, listen, store }: Core): void {
  function changePoints(
    rideId: string,
    change: (points: RegroupPoint[]) => RegroupPoint[]
  ): void {
    store.dispatch(
      ridesApi.util.updateQueryData('getRide', rideId, ride => {
        ride.regroupPoints = change(ride.regroupPoints);
      })
    );
    const changed = selectRide(store.getState(), rideId);
    if (changed) void keepCopy(device, rideCopyName(rideId), changed);
  }

  listen({
    actionCreator: frameReceived,
    effect({ payload: frame }) {
      if (frame.type === 'regroup')
        changePoints(frame.rideId, () => frame.points);
    },
  });
  listen({
    matcher: isPointDelivery,
    effect({ payload: { entry } }) {
      const { rideId } = entry.command;
      const creatorId = store.getState().account.user?.id;
      if (!creatorId) return;
      changePoints(rideId, points =>
        pointsAfter(points, entry, { rideId, creatorId })
      );
    },
  });
}
