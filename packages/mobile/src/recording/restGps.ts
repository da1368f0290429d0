// Saves the battery of a paused rider who stays in one place: GPS comes on only
// now and then, to see whether they have left.

import {
  metresBetween,
  MINUTE_MS,
  SECOND_MS,
  type LatLng,
  type Unsubscribe,
} from '@softpedal/shared';
import type { Core } from '../services/core';
import { selectFix } from '../store/riding/readings';
import { selectIsPaused } from '../store/riding/recording';
import type { RootState } from '../store/reducer';
import { selectMySos } from '../store/safety/safety';

const SAME_PLACE_M = 100;
const FIRST_REST_AFTER_MS = 5 * MINUTE_MS;
const LOOK_MS = 10 * SECOND_MS;
const LONGEST_REST_MS = 5 * MINUTE_MS;
/** A second of rest for each minute of the stay, so a café stop ends promptly. */
const REST_PER_STAY = SECOND_MS / MINUTE_MS;

export function selectMaySavePower(state: RootState): boolean {
  return selectIsPaused(state) && !selectMySos(state);
}

export function restGpsWhilePaused({ device, store, watch }: Core): void {
  const { clock, location } = device;
  let place: LatLng | null = null;
  let arrivedAt = 0;
  let running: Unsubscribe[] = [];

  function stop(): void {
    running.forEach(end => end());
    running = [];
  }

  function look(forMs: number): void {
    stop();
    running = [clock.after(forMs, rest)];
  }

  function rest(): void {
    const stayMs = clock.now() - arrivedAt;
    const restMs = Math.min(stayMs * REST_PER_STAY, LONGEST_REST_MS);
    running = [location.restGps(), clock.after(restMs, () => look(LOOK_MS))];
  }

  function beginStay(): void {
    place = selectFix(store.getState());
    arrivedAt = clock.now();
    look(FIRST_REST_AFTER_MS);
  }

  watch(selectMaySavePower, maySave => (maySave ? beginStay() : stop()));
  watch(selectFix, fix => {
    if (!fix || !selectMaySavePower(store.getState())) return;
    if (!place || metresBetween(place, fix) > SAME_PLACE_M) beginStay();
  });
}
