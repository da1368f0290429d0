// Start, Pause, Resume and Finish, with no screen needed.

import { queuePress } from '../outbox/rideEvents';
import type { Online } from '../runtime/startRuntime';
import {
  recordingFinished,
  recordingPaused,
  recordingResumed,
  selectRecording,
  type Recording,
} from '../store/recording';
import { beginRecording, type RideToRecord } from './beginRecording';
import { takeTurns } from './takeTurns';

/** Each resolves once the press is on disk. A second press is harmless. */
export interface Recorder {
  /** Solo without a ride. Gives the id of the ride now being recorded. */
  start(ride?: RideToRecord): Promise<string>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  finish(): Promise<void>;
}

export function startRecorder(online: Online): Recorder {
  const { device, outbox, store } = online;
  const inTurn = takeTurns();
  const current = (): Recording | null => selectRecording(store.getState());

  return {
    start: ride =>
      inTurn(async () => current()?.rideId ?? beginRecording(online, ride)),
    pause: () =>
      inTurn(async () => {
        const recording = current();
        if (recording?.phase !== 'out') return;
        store.dispatch(recordingPaused());
        await queuePress(outbox, recording.rideId, 'pause', device.clock.now());
      }),
    resume: () =>
      inTurn(async () => {
        const recording = current();
        if (recording?.phase !== 'paused') return;
        store.dispatch(recordingResumed());
        await queuePress(
          outbox,
          recording.rideId,
          'resume',
          device.clock.now()
        );
      }),
    finish: () =>
      inTurn(async () => {
        const recording = current();
        if (!recording) return;
        await queuePress(
          outbox,
          recording.rideId,
          'finish',
          device.clock.now()
        );
        store.dispatch(recordingFinished());
        await online.flush();
      }),
  };
}
