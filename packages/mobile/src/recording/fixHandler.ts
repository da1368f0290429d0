// Every five seconds, records the latest fix and sends it, or only a heartbeat,
// to the group.

import { isInsideZone, type Sample } from '@softpedal/shared';
import type { Client } from '../outbox/client';
import { selectHoldsPositions } from '../outbox/positionHold';
import { selectIsOffline } from '../store/connection';
import { selectHasWaitingSamples } from '../store/outbox';
import { selectReadings } from '../store/riding/readings';
import {
  segmentStarted,
  selectIsPaused,
  selectRecording,
} from '../store/riding/recording';
import { selectIsInSos, selectZones } from '../store/safety/safety';
import { selectPowerW } from '../store/riding/sensorReadings';
import type { GoodFix } from './goodFixes';
import type { SampleLog } from './sampleLog';

/** Null stands for no new fix. Says whether the fix was used. */
export type FixHandler = (fix: GoodFix | null) => boolean;

const rounded = (value: number, places: number): number =>
  Number(value.toFixed(places));

export function createFixHandler(
  { socket, store }: Client,
  rideId: string,
  log: SampleLog
): FixHandler {
  let wasHidden = false;

  function toSample(fix: GoodFix, hidden: boolean): Sample {
    const state = store.getState();
    return {
      t: fix.t,
      lat: rounded(fix.lat, 7),
      lng: rounded(fix.lng, 7),
      speedKmh: rounded(fix.speedKmh, 1),
      hidden,
      powerW: selectPowerW(state) ?? undefined,
      ele: fix.ele && rounded(fix.ele, 1),
      accuracyM: Math.round(fix.accuracyM),
      segment: selectRecording(state)?.segment,
      carried: selectReadings(state).carried || undefined,
    };
  }

  /**
   * Two kinds of sample are uploaded at once, since the socket cannot carry
   * them: the first one in a zone, which takes the marker off the map, and
   * those of an SOS on a signal too weak for the socket.
   */
  function isUrgent(hidden: boolean, isInSos: boolean): boolean {
    const state = store.getState();
    if (hidden) return !wasHidden;
    return (
      isInSos &&
      selectIsOffline(state) &&
      !selectHasWaitingSamples(state, rideId)
    );
  }

  function take(fix: GoodFix, isPaused: boolean, isInSos: boolean): Sample {
    const hidden = isInsideZone(fix, selectZones(store.getState()) ?? []);
    const mustUpload = isUrgent(hidden, isInSos);
    wasHidden = hidden;
    // In a segment of its own, a sample from a pause counts for nothing.
    if (mustUpload && isPaused) store.dispatch(segmentStarted());
    const sample = toSample(fix, hidden);
    if (mustUpload || !isPaused) log.append(sample);
    if (mustUpload) log.uploadSoon();
    return sample;
  }

  return fix => {
    const state = store.getState();
    const isPaused = selectIsPaused(state);
    const isInSos = selectIsInSos(state, rideId);
    const isWanted = !isPaused || isInSos;
    const sample = fix && isWanted ? take(fix, isPaused, isInSos) : undefined;
    const isWithheld = sample?.hidden || selectHoldsPositions(state);
    socket.send({
      type: 'location',
      rideId,
      sample: isWithheld ? undefined : sample,
      stopped: selectReadings(state).stopped,
    });
    return sample !== undefined;
  };
}
