// Uses the half minute for which the system wakes a closed app: to show waiting
// notifications, correct the ride reminders and empty the outbox.

import { SECOND_MS, type Page, type PushPayload } from '@softpedal/shared';
import type { Client } from '../outbox/client';
import { GOING, ridesApi } from '../services/rides/rides';
import { selectIsSignedIn } from '../store/account';
import { notificationArrived } from '../store/frames';
import { selectWaitingEntries } from '../store/unsent';
import { waitUntil } from './waitUntil';

const UPLOADS_WITHIN_MS = 25 * SECOND_MS;
/** For what the answers set off: showing, scheduling and receipts. */
const WIND_DOWN_MS = 2 * SECOND_MS;

/** The socket would bring them too, but after a sleep it can be dead unnoticed. */
async function showWaitingNotifications({
  http,
  store,
}: Client): Promise<void> {
  const { items } = await http.request<Page<PushPayload>>({
    url: '/notifications',
  });
  for (const payload of items) store.dispatch(notificationArrived(payload));
}

/** The reminders follow this list. */
async function refetchRides({ store }: Client): Promise<void> {
  // On a weak signal, a launch's first answer is only the phone's old copy.
  await store.dispatch(ridesApi.util.getRunningQueryThunk('listRides', GOING));
  await store.dispatch(
    ridesApi.endpoints.listRides.initiate(GOING, {
      subscribe: false,
      forceRefetch: true,
    })
  );
}

function emptyOutbox(client: Client): Promise<void> {
  for (const { id } of selectWaitingEntries(client.store.getState()))
    client.outbox.retry(id);
  return waitUntil(
    client,
    UPLOADS_WITHIN_MS,
    state => selectWaitingEntries(state).length === 0
  );
}

export function catchUpWhenWoken(client: Client): void {
  const { clock, log, waking } = client.device;
  waking.onWake(async () => {
    await client.ready;
    if (!selectIsSignedIn(client.store.getState())) return;
    await Promise.all([
      showWaitingNotifications(client).catch(
        log.errorIn('fetch notifications')
      ),
      refetchRides(client),
      emptyOutbox(client),
    ]);
    await new Promise<void>(resolve => clock.after(WIND_DOWN_MS, resolve));
    await client.flush();
  });
}
