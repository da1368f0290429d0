// Keeps the phone's copy of the rider's zones, contacts and SOS in step with
// the server.

import { isAsyncThunkAction, type Action } from '@reduxjs/toolkit';
import { SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import { refreshedBy } from '../commands';
import { LINK_PREFIX } from '../config/links';
import { isRetryable, toFailure } from '../helpers/failure';
import { api } from '../services/api';
import { contactsApi } from '../services/contacts';
import type { Core } from '../services/core';
import { sosApi } from '../services/sos';
import { zonesApi } from '../services/zones';
import { accountForgotten } from '../store/actions';
import { selectIsOffline } from '../store/connection';
import { entryDelivered, isDeliveryOf } from '../store/outbox';
import { safetyFetched, selectMySos, type SafetyState } from '../store/safety';
import { TEXT_WAIT_MS } from './sendSos';
import { keepFetched } from './syncQueries';

const SOURCES = {
  zones: zonesApi.endpoints.listZones,
  contacts: contactsApi.endpoints.listContacts,
  sos: sosApi.endpoints.listOpenSos,
};
const ASK_AGAIN_MS = 10 * SECOND_MS;
const ARRIVAL_NOTIFICATION = 'sos-arrived';

const isSosArrival = isDeliveryOf('raiseSos');

function requestIdOf(action: Action): string | null {
  return isAsyncThunkAction(action) ? action.meta.requestId : null;
}

function keepCopied(core: Core, topic: keyof SafetyState): void {
  const { device, listen, store } = core;
  const source = SOURCES[topic];
  let cancelRetry: Unsubscribe | undefined;

  function askAgain(): void {
    if (!selectIsOffline(store.getState()))
      store.dispatch(api.util.invalidateTags([topic]));
  }

  // An answer that set out before a change arrived would undo that change.
  const overtakes = (action: Action): boolean =>
    accountForgotten.match(action) ||
    (entryDelivered.match(action) &&
      refreshedBy(action.payload.entry.command).includes(topic));

  keepFetched(core, source.initiate());
  listen({
    predicate: action => source.matchPending(action),
    async effect(asked, { take }) {
      const [outcome] = await take(
        action =>
          overtakes(action) || requestIdOf(action) === requestIdOf(asked)
      );
      if (source.matchFulfilled(outcome))
        store.dispatch(safetyFetched({ [topic]: outcome.payload.items }));
      if (
        source.matchRejected(outcome) &&
        isRetryable(toFailure(outcome.payload))
      ) {
        cancelRetry?.();
        cancelRetry = device.clock.after(ASK_AGAIN_MS, askAgain);
      }
    },
  });
}

/** By then the phone may be in a pocket, and the text went without its links. */
function tellOfLateArrival({ device, i18n, listen, watch }: Core): void {
  listen({
    matcher: isSosArrival,
    async effect({ payload: { entry, answer } }) {
      const wasHeldUp =
        entry.failure || device.clock.now() - entry.queuedAt >= TEXT_WAIT_MS;
      if (!wasHeldUp) return;
      const { alertedCount: count, links } = answer;
      await device.notifications.show({
        id: ARRIVAL_NOTIFICATION,
        channel: 'ride',
        title: i18n.t('safety.sos.sent'),
        body:
          links.length > 0
            ? i18n.t('safety.sos.linksReady')
            : i18n.t('safety.sos.ridersAlerted', { count }),
        link: `${LINK_PREFIX}rides/${entry.command.rideId}/live`,
      });
    },
  });
  watch(
    state => selectMySos(state) === null,
    isOver => isOver && device.notifications.cancel(ARRIVAL_NOTIFICATION)
  );
}

export function syncSafety(core: Core): void {
  keepCopied(core, 'zones');
  keepCopied(core, 'contacts');
  keepCopied(core, 'sos');
  tellOfLateArrival(core);
}
