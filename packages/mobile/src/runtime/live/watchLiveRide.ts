// Follows the group on one ride. Its state holds Maps and changes with every
// frame, so it lives here, and only its view goes to the store.

import {
  isMySignalOver,
  moveGroupToRoute,
  startLiveGroup,
  updateLiveGroup,
  viewLiveGroup,
  type LiveGroup,
  type LiveRider,
  type LiveView,
  type Unsubscribe,
} from '@softpedal/shared';
import type { Client } from '../../outbox/client';
import { selectRegroupPoints } from '../../outbox/regroupPoints';
import { queueSignal } from '../../outbox/signals';
import { selectPreparedRoute } from '../../services/rides/liveRides';
import { selectIsOffline } from '../../store/connection';
import { raiseAlerts } from './alerts';
import { keepRideCached } from './keepRideCached';
import { selectOwnLocation } from './ownLocation';

export interface WatchedRide {
  /** Takes in the riders of a `location` frame. */
  hear(riders: LiveRider[]): void;
  /** Takes in my latest fix and the passing of time. */
  advance(): void;
  group(): LiveGroup;
  /** As of this moment. */
  view(): LiveView;
  stop: Unsubscribe;
}

export function watchLiveRide(
  client: Client,
  myId: string,
  rideId: string
): WatchedRide {
  const { device, http, store } = client;
  const snapshot = new AbortController();
  let group = startLiveGroup(myId, null);
  let wasSignalOver = false;

  /** Only as it becomes so, or a refusal would be tried again at every fix. */
  function endSignalIfOver(): void {
    const isOver = isMySignalOver(group, device.clock.now());
    if (isOver && !wasSignalOver) {
      queueSignal(client, rideId, null).catch(
        device.log.errorIn('end my signal')
      );
    }
    wasSignalOver = isOver;
  }

  function update(riders?: LiveRider[], isOnline = group.isOnline): void {
    const state = store.getState();
    const route = selectPreparedRoute(state, rideId);
    if (route !== group.route) group = moveGroupToRoute(group, route);
    const news = {
      riders,
      mine: selectOwnLocation(state, rideId),
      regroupPoints: selectRegroupPoints(state, rideId),
      isOnline: isOnline && !selectIsOffline(state),
    };
    group = updateLiveGroup(group, news, device.clock.now());
    raiseAlerts(client, rideId, group);
    endSignalIfOver();
  }

  /** The first frame after a reconnect has everyone whom I may still see. */
  function withdrawnFrom(everyone: LiveRider[]): LiveRider[] {
    const present = new Set(everyone.map(({ userId }) => userId));
    const t = device.clock.now();
    return [...group.riders.keys()]
      .filter(userId => !present.has(userId))
      .map(userId => ({ userId, status: 'notSharing', ageMs: 0, t }));
  }

  // The socket sent everyone when it joined, which may have been long ago.
  // If this fails, each rider appears with their next frame instead.
  http
    .request<{ riders: LiveRider[] }>({
      url: `/rides/${rideId}/live`,
      signal: snapshot.signal,
    })
    .then(
      ({ riders }) =>
        update(riders.filter(({ userId }) => !group.riders.has(userId))),
      device.log.errorIn('load the group')
    );
  const release = keepRideCached(client, rideId);

  return {
    hear(riders) {
      const withdrawn = group.isOnline ? [] : withdrawnFrom(riders);
      update([...riders, ...withdrawn], true);
    },
    advance: () => update(),
    group: () => group,
    view() {
      update();
      return viewLiveGroup(group, device.clock.now());
    },
    stop() {
      snapshot.abort();
      release();
    },
  };
}
