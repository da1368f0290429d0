// Writes regroup points, riders' states and places into cached rides. They change
// too often for everyone who sees the ride to fetch it again each time.

import type { Page, Ride, RideCounts, RideSummary } from '@softpedal/shared';
import { pointsAfter } from '../../outbox/regroupPoints';
import { api } from '../../services/api';
import type { Core } from '../../services/core';
import { selectRide } from '../../services/rides/liveRides';
import { keepCopy } from '../../services/transport/offlineCopies';
import {
  attendeesTag,
  homeChecksTag,
  rideCopyName,
  ridesApi,
} from '../../services/rides/rides';
import { selectMyId } from '../../store/account';
import {
  liveStateChanged,
  placesChanged,
  regroupPointsChanged,
} from '../../store/frames';
import { isDeliveryOf } from '../../store/outbox';

const isPointDelivery = isDeliveryOf('addRegroupPoint', 'removeRegroupPoint');
const isSignalDelivery = isDeliveryOf('setSignal');

function writeCounts(pages: Page<RideSummary>[], counts: RideCounts[]): void {
  for (const ride of pages.flatMap(page => page.items)) {
    for (const group of [ride, ...ride.paceGroups]) {
      Object.assign(
        group,
        counts.find(({ id }) => id === group.id)
      );
    }
  }
}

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
    actionCreator: placesChanged,
    effect({ payload: { rides } }) {
      const { selectCachedArgsForQuery, updateQueryData } = ridesApi.util;
      const searches = selectCachedArgsForQuery(store.getState(), 'listRides');
      for (const search of searches) {
        store.dispatch(
          updateQueryData('listRides', search, ({ pages }) =>
            writeCounts(pages, rides)
          )
        );
      }
      // A ride's own page also names who is going.
      store.dispatch(
        api.util.invalidateTags(rides.map(({ id }) => attendeesTag(id)))
      );
    },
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
