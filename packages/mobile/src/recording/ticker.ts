// The recorder's pulse while it may track. A sleeping phone's timers are not
// punctual, so fixes and socket frames drive the same clock-comparing tick.

import {
  SAMPLE_INTERVAL_MS,
  SECOND_MS,
  slotOf,
  type TimedPoint,
} from '@softpedal/shared';
import { queueRideChanges } from '../outbox/rideEvents';
import type { Online } from '../runtime/startRuntime';
import { frameReceived } from '../store/actions';
import { readingsChanged, selectReadings } from '../store/readings';
import { selectRecording, soloRidePlaced } from '../store/recording';
import { watchGoodFixes, type GoodFix } from './goodFixes';
import { createReporter } from './reporter';
import { askToResumeIfMoved } from './resumeReminder';
import type { SampleLog } from './sampleLog';
import { watchForStops } from './stopWatcher';

const SPEED_LASTS_MS = 2 * SAMPLE_INTERVAL_MS;

export interface Ticker {
  /** Call just before the recording pauses. */
  pause(): void;
  /** Call just after it resumes. */
  resume(): void;
  end(): void;
}

export function startTicker(
  online: Online,
  rideId: string,
  log: SampleLog,
  history: TimedPoint[]
): Ticker {
  const { device, listen, outbox, store } = online;
  const { clock } = device;
  const report = createReporter(online, rideId, log);
  const isPaused = selectRecording(store.getState())?.phase === 'paused';
  let stops = isPaused ? null : watchForStops(online, rideId, history);
  let newFix: GoodFix | null = null;
  let fixCameAt: number | null = null;
  let lastSlot: number | null = slotOf(clock.now(), rideId);

  function beat(): void {
    if (report(newFix)) newFix = null;
  }

  function tick(): void {
    const now = clock.now();
    const isSpeedStale = now - (fixCameAt ?? 0) > SPEED_LASTS_MS;
    if (isSpeedStale && selectReadings(store.getState()).speedKmh > 0)
      store.dispatch(readingsChanged({ speedKmh: 0 }));
    stops?.check();
    log.uploadIfDue();

    const slot = slotOf(now, rideId);
    if (slot === lastSlot) return;
    lastSlot = slot;
    beat();
  }

  function onFix(fix: GoodFix): void {
    const recording = selectRecording(store.getState());
    if (!recording) return;
    store.dispatch(readingsChanged({ fix, speedKmh: fix.speedKmh }));
    if (recording.lacksPlace) {
      store.dispatch(soloRidePlaced());
      queueRideChanges(outbox, rideId, { meetLat: fix.lat, meetLng: fix.lng });
    }
    if (stops) stops.see(fix);
    else askToResumeIfMoved(online, recording, fix);

    // A line begins with its very first fix.
    if (fixCameAt === null) lastSlot = null;
    fixCameAt = clock.now();
    newFix = fix;
    tick();
  }

  /** A line ends with its very last fix. */
  function pause(): void {
    if (newFix && selectRecording(store.getState())) beat();
    stops?.end();
    stops = null;
  }

  const drivers = [
    watchGoodFixes(device, onFix),
    listen({ actionCreator: frameReceived, effect: tick }),
    clock.every(SECOND_MS, tick),
  ];

  return {
    pause,
    resume() {
      newFix = null;
      fixCameAt = null;
      stops = watchForStops(online, rideId);
    },
    end() {
      drivers.forEach(stop => stop());
      pause();
    },
  };
}
