// "SOS" and "I'm OK" as outbox entries.

import { QUEUE_OF, selectUnsentEntries, type NewEntry } from '../store/outbox';
import { selectRecording } from '../store/recording';
import { selectEverySos } from '../store/safety';
import type { Client } from './client';

/**
 * The rider's latest word replaces an unsent one on the same ride. So nothing
 * holds up a new SOS, and one that was taken back alarms nobody hours later.
 */
async function queueSosPress(
  { device, outbox, store }: Client,
  press: Pick<NewEntry, 'kind' | 'rideId' | 'url' | 'waitsFor'>
): Promise<void> {
  const outdated = selectUnsentEntries(store.getState()).filter(
    ({ kind, rideId }) => QUEUE_OF[kind] === 'sos' && rideId === press.rideId
  );
  outdated.forEach(({ id }) => outbox.discard(id));
  await outbox.add({
    ...press,
    method: 'POST',
    body: { at: new Date(device.clock.now()).toISOString() },
    refreshes: ['sos', 'rides'],
  });
}

export function queueSos(client: Client, rideId: string): Promise<void> {
  const recording = selectRecording(client.store.getState());
  return queueSosPress(client, {
    kind: 'sos',
    rideId,
    url: `/rides/${rideId}/sos`,
    waitsFor: recording?.rideId === rideId ? recording.startEntryIds : [rideId],
  });
}

/** A rider who is OK is so on every ride. */
export async function queueAllClear(client: Client): Promise<void> {
  await Promise.all(
    selectEverySos(client.store.getState()).map(({ rideId }) =>
      queueSosPress(client, {
        kind: 'sosCleared',
        rideId,
        url: `/rides/${rideId}/sos/clear`,
      })
    )
  );
}
