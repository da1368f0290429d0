// Keeps chat in step with the server: the thread list, histories and receipts.

import { SECOND_MS } from '@softpedal/shared';
import { api } from '../services/api';
import { chatApi } from '../services/chat';
import { frameReceived } from '../store/actions';
import { messageFetched, olderPageFetched } from '../store/conversations';
import { entryMoved, selectEntries } from '../store/outbox';
import { syncHistories } from './chat/syncHistories';
import { syncReceipts } from './chat/syncReceipts';
import type { Core } from './createCore';
import type { Online } from './startRuntime';
import { keepFetched } from './syncQueries';

/** A burst of messages costs one fetch of the lists. */
const LIST_DELAY_MS = SECOND_MS;

function keepThreadsFresh(core: Core): void {
  const { device, listen, store } = core;
  let isDue = false;

  keepFetched(core, chatApi.endpoints.listThreads.initiate());
  listen({
    actionCreator: frameReceived,
    effect({ payload: frame }) {
      if (frame.type !== 'message' || isDue) return;
      isDue = true;
      device.clock.after(LIST_DELAY_MS, () => {
        isDue = false;
        store.dispatch(api.util.invalidateTags(['threads']));
      });
    },
  });
}

function addFetchedMessages({ listen, store }: Core): void {
  const { getInviteMessage, getOlderMessages } = chatApi.endpoints;
  listen({
    matcher: getOlderMessages.matchFulfilled,
    effect({ meta, payload: page }) {
      store.dispatch(olderPageFetched({ ...meta.arg.originalArgs, page }));
    },
  });
  listen({
    matcher: getInviteMessage.matchFulfilled,
    effect({ payload }) {
      store.dispatch(messageFetched(payload));
    },
  });
}

/** A reaction is refused when its message is gone, which no retry mends. */
function dropRefusedReactions({ listen, outbox, store }: Online): void {
  listen({
    actionCreator: entryMoved,
    effect() {
      for (const { id, kind, state } of selectEntries(store.getState())) {
        if (kind === 'reaction' && state === 'failed') outbox.discard(id);
      }
    },
  });
}

export function syncChat(online: Online): void {
  keepThreadsFresh(online);
  syncHistories(online);
  addFetchedMessages(online);
  syncReceipts(online);
  dropRefusedReactions(online);
}
