// What becomes of a fix every five seconds: whether it is recorded, and whether
// the group gets it or only a heartbeat.

import { isInsideZone, type Sample } from '@softpedal/shared';
import { selectHoldsPositions } from '../outbox/positionHold';
import type { Online } from '../runtime/startRuntime';
import { selectReadings } from '../store/readings';
import { segmentStarted, selectRecording } from '../store/recording';
import { selectMySos, selectZones } from '../store/safety';
import { selectPowerW } from '../store/sensorReadings';
import type { GoodFix } from './goodFixes';
import type { SampleLog } from './sampleLog';

/** Null stands for no new fix. Says whether the fix was used. */
export type Report = (fix: GoodFix | null) => boolean;

const rounded = (value: number, places: number): number =>
  Number(value.toFixed(places));

export function createReporter(
  { socket, store }: Online,
  rideId: string,
  log: SampleLog
): Report {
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
    };
  }

  /**
   * A hidden sample never goes on the socket, so the first one in a zone is
   * uploaded at once: that takes the marker off the map. While paused it gets a
   * segment of its own, and so counts for nothing.
   */
  function take(fix: GoodFix, isPaused: boolean): Sample {
    const hidden = isInsideZone(fix, selectZones(store.getState()) ?? []);
    const entersZone = hidden && !wasHidden;
    wasHidden = hidden;
    if (entersZone && isPaused) store.dispatch(segmentStarted());
    const sample = toSample(fix, hidden);
    if (entersZone || !isPaused) log.append(sample);
    if (entersZone) log.uploadSoon();
    return sample;
  }

  return fix => {
    const state = store.getState();
    const isPaused = selectRecording(state)?.phase === 'paused';
    const isWanted = !isPaused || selectMySos(state)?.rideId === rideId;
    const sample = fix && isWanted ? take(fix, isPaused) : undefined;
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
