// Everything that runs for as long as one ride is being recorded. After a
// relaunch it takes the ride up again from its files.

import { MINUTE_MS, type Sample } from '@softpedal/shared';
import type { Client } from '../outbox/client';
import { connected } from '../store/connection';
import { segmentStarted, type Recording } from '../store/riding/recording';
import { reminderId } from './reminders/notifications';
import { openSampleLog } from './sampleLog';
import { startTicker, type Ticker } from './ticker';
import { watchTrackingPermission } from './trackingPermission';

/** After a longer time dead, the way from the last sample may have been driven. */
const LONGEST_BRIDGED_MS = 15 * MINUTE_MS;

export interface Tracking extends Ticker {
  /** Resolves once the outbox has every sample. */
  handOver(): Promise<void>;
}

export function startTracking(
  client: Client,
  { rideId, title, segment }: Recording,
  batches: Sample[][]
): Tracking {
  const { device, listen, store } = client;
  const log = openSampleLog(client, rideId, batches);
  let history = batches.flat().filter(sample => sample.segment === segment);
  let ticker: Ticker | null = null;

  const last = history.at(-1);
  if (last && device.clock.now() - last.t > LONGEST_BRIDGED_MS)
    store.dispatch(segmentStarted());

  const stopUploading = listen({
    actionCreator: connected,
    effect: log.uploadSoon,
  });
  const stopWatching = watchTrackingPermission(
    client,
    { rideId, title },
    mayTrack => {
      ticker?.end();
      ticker = mayTrack ? startTicker(client, rideId, log, history) : null;
      history = [];
      if (mayTrack) return;
      store.dispatch(segmentStarted());
      // The system may freeze the app from here on.
      client.flush().catch(device.log.errorIn('save the recording'));
    }
  );

  function withdrawResumeReminder(): void {
    device.notifications
      .cancel(reminderId('resume'))
      .catch(device.log.errorIn('withdraw a reminder'));
  }

  return {
    handOver: log.handOver,
    pause: () => ticker?.pause(),
    resume() {
      ticker?.resume();
      withdrawResumeReminder();
    },
    end() {
      stopUploading();
      stopWatching();
      ticker?.end();
      withdrawResumeReminder();
    },
  };
}
