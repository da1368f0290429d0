// Queues "SOS" and "I'm OK".

import { selectRecording } from '../store/riding/recording';
import { selectEverySos } from '../store/safety/safety';
import type { Client } from './client';

export function queueSos(
  { device, outbox, store }: Client,
  rideId: string
): Promise<void> {
  const recording = selectRecording(store.getState());
  const at = new Date(device.clock.now()).toISOString();
  return outbox.add(
    { type: 'raiseSos', rideId, at },
    { waitsFor: recording?.rideId === rideId ? recording.startEntryIds : [] }
  );
}

/** A rider who is OK is so on every ride. */
export async function queueAllClear({
  device,
  outbox,
  store,
}: Client): Promise<void> {
  const at = new Date(device.clock.now()).toISOString();
  await Promise.all(
    selectEverySos(store.getState()).map(({ rideId }) =>
      outbox.add({ type: 'clearSos', rideId, at })
    )
  );
}
