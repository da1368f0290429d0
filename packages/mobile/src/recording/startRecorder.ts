// Start, Pause, Resume and Finish, with no screen needed. A killed app takes its
// ride up again at the next launch.

import {
  GONE_SILENT_AFTER_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  type RidePress,
  type Sample,
} from '@softpedal/shared';
import { createSerialQueue } from '../helpers/async/serialQueue';
import type { Client } from '../outbox/client';
import { queuePress } from '../outbox/rideEvents';
import { readBatches } from '../outbox/sampleFiles';
import { accountForgotten } from '../store/actions';
import {
  recordingFinished,
  recordingPaused,
  recordingResumed,
  selectRecording,
  type Recording,
} from '../store/riding/recording';
import { selectIsInSos } from '../store/safety/safety';
import {
  beginRecording,
  type RideToRecord,
  type SoloRoute,
} from './beginRecording';
import { askToFinishWhenCarried } from './reminders/carriedReminder';
import { closingNotice } from './reminders/notifications';
import { askToSignInWhenExpired } from './reminders/signInReminder';
import { forgetOldTracks } from './storedTracks';
import { startTracking, type Tracking } from './tracking';

/** Just short of the longest track that the server takes. */
const LONGEST_MS = LIMITS.trackHours * HOUR_MS - 5 * MINUTE_MS;

/** Each resolves once the press is on disk. A second press is harmless. */
export interface Recorder {
  /** Solo without a ride. Gives the id of the ride now being recorded. */
  start(ride?: RideToRecord, soloRoute?: SoloRoute): Promise<string>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  finish(): Promise<void>;
}

export function startRecorder(client: Client): Recorder {
  const { device, outbox, store } = client;
  const { clock, files } = device;
  const inTurn = createSerialQueue();
  let tracking: Tracking | null = null;

  const current = (): Recording | null => selectRecording(store.getState());
  const press = ({ rideId }: Recording, button: RidePress): Promise<string> =>
    queuePress(outbox, rideId, button, clock.now());

  function withRecording(
    job: (recording: Recording) => Promise<void>
  ): Promise<void> {
    return inTurn(async () => {
      const recording = current();
      if (recording) await job(recording);
    });
  }

  async function pause(recording: Recording): Promise<void> {
    if (recording.phase === 'paused') return;
    tracking?.pause();
    store.dispatch(recordingPaused());
    await press(recording, 'pause');
  }

  async function resume(recording: Recording): Promise<void> {
    if (recording.phase === 'out') return;
    store.dispatch(recordingResumed());
    tracking?.resume();
    await press(recording, 'resume');
  }

  async function finish(recording: Recording): Promise<void> {
    tracking?.end();
    await tracking?.handOver();
    tracking = null;
    await press(recording, 'finish');
    store.dispatch(recordingFinished());
    await client.flush();
    await forgetOldTracks(client);
  }

  async function close(recording: Recording): Promise<void> {
    await finish(recording);
    await device.notifications.show(
      closingNotice(client.i18n, recording.rideId)
    );
  }

  /** Opening the app the next day must not put the rider back on the map. */
  function hasGoneSilent(recording: Recording, batches: Sample[][]): boolean {
    const lastAt = Math.max(recording.startedAt, batches.flat().at(-1)?.t ?? 0);
    return (
      recording.phase === 'out' &&
      clock.now() - lastAt > GONE_SILENT_AFTER_MS &&
      !selectIsInSos(store.getState(), recording.rideId)
    );
  }

  /** Sees that the recording is being tracked, unless it is over. */
  async function ensureTracking(recording: Recording): Promise<void> {
    if (!tracking) {
      const batches = await readBatches(files, recording);
      // The rider may have signed out meanwhile.
      if (!current()) return;
      tracking = startTracking(client, recording, batches);
      if (hasGoneSilent(recording, batches)) return close(recording);
    }
    if (clock.now() - recording.startedAt >= LONGEST_MS) await close(recording);
  }

  function checkRecording(): void {
    withRecording(ensureTracking).catch(device.log.errorIn('track the ride'));
  }

  void inTurn(() => client.ready);
  checkRecording();
  clock.every(MINUTE_MS, checkRecording);
  askToFinishWhenCarried(client);
  askToSignInWhenExpired(client);
  client.listen({
    actionCreator: accountForgotten,
    effect() {
      tracking?.end();
      tracking = null;
    },
  });

  return {
    async start(ride, soloRoute) {
      const rideId = await inTurn(
        async () => current()?.rideId ?? beginRecording(client, ride, soloRoute)
      );
      await withRecording(ensureTracking);
      return rideId;
    },
    pause: () => withRecording(pause),
    resume: () => withRecording(resume),
    finish: () => withRecording(finish),
  };
}
