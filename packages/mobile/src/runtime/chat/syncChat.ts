// Keeps chat in step with the server: the thread list, histories and receipts.

import { SECOND_MS } from '@softpedal/shared';
import { api } from '../../services/api';
import { chatApi } from '../../services/chat';
import type { Core } from '../../services/core';
import {
  messageFetched,
  olderPageFetched,
} from '../../store/chat/conversations';
import { messageArrived } from '../../store/frames';
import { syncHistories } from './syncHistories';
import { syncReceipts } from './syncReceipts';
import { keepFetched } from '../sync/keepFetched';

/** A burst of messages costs one fetch of the lists. */
const LIST_DELAY_MS = SECOND_MS;

function keepThreadsFresh(core: Core): void {
  const { device, listen, store } = core;
  let isDue = false;

  keepFetched(core, chatApi.endpoints.listThreads.initiate());
  listen({
    actionCreator: messageArrived,
    effect() {
      if (isDue) return;
      isDue = true;
      device.clock.after(LIST_DELAY_MS, () => {
        isDue = false;
        store.dispatch(api.util.invalidateTags(['threads']));
      });
    },
  });
}

function addFetchedMessages({ listen, store }: Core): void {
  const { getMessage, getOlderMessages } = chatApi.endpoints;
  listen({
    matcher: getOlderMessages.matchFulfilled,
    effect({ meta, payload: page }) {
      store.dispatch(olderPageFetched({ ...meta.arg.originalArgs, page }));
    },
  });
  listen({
    matcher: getMessage.matchFulfilled,
    effect({ payload }) {
      store.dispatch(messageFetched(payload));
    },
  });
}

export function syncChat(core: Core): void {
  keepThreadsFresh(core);
  syncHistories(core);
  addFetchedMessages(core);
  syncReceipts(core);
}
