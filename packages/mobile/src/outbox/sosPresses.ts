// Queues "SOS" and "I'm OK".

import { selectRecordingOf } from '../store/riding/recording';
import { selectEverySos } from '../store/safety/safety';
import type { Client } from './client';

export function queueSos(
  { device, outbox, store }: Client,
  rideId: string
): Promise<void> {
  const waitsFor = selectRecordingOf(store.getState(), rideId)?.startEntryIds;
  const at = new Date(device.clock.now()).toISOString();
  return outbox.add({ type: 'raiseSos', rideId, at }, { waitsFor });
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
