// Runs the recorder's timed work. A sleeping phone's timers are late, so each fix
// and socket frame also checks the clock.

import {
  SAMPLE_INTERVAL_MS,
  SECOND_MS,
  sendSlotAt,
  type TimedPoint,
} from '@softpedal/shared';
import type { Client } from '../outbox/client';
import { queueRideChanges } from '../outbox/rideEvents';
import { isFrame } from '../store/frames';
import { readingsChanged, selectReadings } from '../store/riding/readings';
import { selectRecording, soloRidePlaced } from '../store/riding/recording';
import { createFixHandler } from './fixHandler';
import { watchGoodFixes, type GoodFix } from './goodFixes';
import { askToResumeIfMoved } from './reminders/resumeReminder';
import type { SampleLog } from './sampleLog';
import { watchForStops } from './reminders/stopWatcher';

const SPEED_LASTS_MS = 2 * SAMPLE_INTERVAL_MS;

export interface Ticker {
  /** Call just before the recording pauses. */
  pause(): void;
  /** Call just after it resumes. */
  resume(): void;
  end(): void;
}

export function startTicker(
  client: Client,
  rideId: string,
  log: SampleLog,
  history: TimedPoint[]
): Ticker {
  const { device, listen, outbox, store } = client;
  const { clock } = device;
  const handleFix = createFixHandler(client, rideId, log);
  let stops = watchForStops(client, rideId, history);
  let newFix: GoodFix | null = null;
  let fixCameAt: number | null = null;
  let lastSlot: number | null = sendSlotAt(clock.now(), rideId);

  function beat(): void {
    if (handleFix(newFix)) newFix = null;
  }

  function tick(): void {
    const now = clock.now();
    const isSpeedStale = now - (fixCameAt ?? 0) > SPEED_LASTS_MS;
    if (isSpeedStale && selectReadings(store.getState()).speedKmh > 0)
      store.dispatch(readingsChanged({ speedKmh: 0 }));
    stops.check();
    log.uploadIfDue();

    const slot = sendSlotAt(now, rideId);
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
      queueRideChanges(outbox, rideId, {
        meetLat: fix.lat,
        meetLng: fix.lng,
      }).catch(device.log.errorIn('place a solo ride'));
    }
    stops.see(fix);
    if (recording.phase === 'paused')
      askToResumeIfMoved(client, recording, fix);

    // A line begins with its very first fix.
    if (fixCameAt === null) lastSlot = null;
    fixCameAt = clock.now();
    newFix = fix;
    tick();
  }

  /** A line ends with its very last fix. */
  function endLine(): void {
    if (newFix && selectRecording(store.getState())) beat();
  }

  const drivers = [
    watchGoodFixes(device, onFix),
    listen({ predicate: isFrame, effect: tick }),
    clock.every(SECOND_MS, tick),
  ];

  return {
    pause() {
      endLine();
      stops.pause();
    },
    resume() {
      newFix = null;
      fixCameAt = null;
      stops.end();
      stops = watchForStops(client, rideId);
    },
    end() {
      drivers.forEach(stop => stop());
      endLine();
      stops.end();
    },
  };
}
