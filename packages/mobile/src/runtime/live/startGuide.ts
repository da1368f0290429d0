// Guides the rider along the recorded ride's route, or along a detour. It is fed
// by fixes, whether or not a screen is up.

import {
  endDetour,
  guideAlong,
  lacksWayTo,
  NEW_GUIDE,
  paceSoFarKmh,
  planDetour,
  setGoingHome,
  takeDetour,
  updateGuide,
  viewGuide,
  type Destination,
  type Detour,
  type DetourPlan,
  type Guide,
  type GuideView,
  type PreparedRoute,
  type SpeedRange,
} from '@softpedal/shared';
import { selectMySignal } from '../../outbox/signals';
import type { Core } from '../../services/core';
import {
  selectPreparedRoute,
  selectRide,
} from '../../services/rides/liveRides';
import { createWayFinder } from '../../services/routes/ways';
import { selectFix, selectReadings } from '../../store/riding/readings';
import {
  selectIsPaused,
  selectRecordedRideId,
} from '../../store/riding/recording';
import type { RootState } from '../../store/reducer';
import type { LiveRides } from './startLiveRides';

export interface RideGuide {
  current(): Guide;
  view(): GuideView;
  /** Null when my position, or the destination's, is not known. */
  plan(destination: Destination): Promise<DetourPlan | null>;
  takeDetour(detour: Detour): void;
  endDetour(): void;
}

function selectRecordedRoute(state: RootState): PreparedRoute | null {
  const rideId = selectRecordedRideId(state);
  return rideId ? selectPreparedRoute(state, rideId) : null;
}

function selectIsGoingHome(state: RootState): boolean {
  const rideId = selectRecordedRideId(state);
  return rideId !== undefined && selectMySignal(state, rideId) === 'goingHome';
}

function selectPace(state: RootState): {
  myKmh: number;
  band: SpeedRange | null;
} {
  const rideId = selectRecordedRideId(state);
  const band = (rideId && selectRide(state, rideId)?.pace) || null;
  return { band, myKmh: paceSoFarKmh(selectReadings(state).totals, band) };
}

export function startGuide(core: Core, liveRides: LiveRides): RideGuide {
  const { store, watch } = core;
  const { clock, log } = core.device;
  const findWays = createWayFinder(core);
  let guide = NEW_GUIDE;
  let isReplanning = false;

  async function plan(destination: Destination): Promise<DetourPlan | null> {
    const group = liveRides.recordedGroup();
    if (!group) return null;
    const facts = { guide, group, findWays, ...selectPace(store.getState()) };
    return planDetour(destination, facts, clock.now());
  }

  async function replanIfLost(): Promise<void> {
    const destination = lacksWayTo(guide, clock.now());
    if (!destination || isReplanning) return;
    const before = guide.detour;
    isReplanning = true;
    const planned = await plan(destination).finally(
      () => (isReplanning = false)
    );
    // Meanwhile the rider may have found the way, or chosen another.
    if (guide.detour?.takenAt !== before?.takenAt) return;
    if (!lacksWayTo(guide, clock.now())) return;
    // Someone who has left the map is looked for where they last were.
    const detour = planned ?? (before && { ...before, way: null });
    if (detour) guide = takeDetour(guide, detour, clock.now());
  }

  /** A paused rider counts as standing, so is neither lost nor without GPS. */
  function takeFix(): void {
    const state = store.getState();
    const { fix, speedKmh } = selectReadings(state);
    if (!fix) return;
    const reading = { ...fix, speedKmh: selectIsPaused(state) ? 0 : speedKmh };
    guide = setGoingHome(guide, selectIsGoingHome(state));
    guide = updateGuide(guide, reading, clock.now());
    replanIfLost().catch(log.errorIn('plan the way back'));
  }

  watch(selectRecordedRideId, () => {
    guide = guideAlong(NEW_GUIDE, selectRecordedRoute(store.getState()));
  });
  watch(selectRecordedRoute, route => (guide = guideAlong(guide, route)));
  watch(selectFix, takeFix);
  watch(selectIsPaused, isPaused => isPaused && takeFix());

  return {
    plan,
    current: () => guide,
    view: () =>
      viewGuide(guide, selectPace(store.getState()).myKmh, clock.now()),
    takeDetour(detour) {
      guide = takeDetour(guide, detour, clock.now());
    },
    endDetour() {
      guide = endDetour(guide);
    },
  };
}
