// Decides when a history catches up: the one on screen whenever it may have
// missed something, and the most recent ones ahead of being opened.

import type { ChatHistory, Thread } from '@softpedal/shared';
import { chatApi, selectThreads } from '../../services/chat';
import type { Core } from '../../services/core';
import { selectCopiedChannelIds } from '../../store/chat/chat';
import { connected } from '../../store/connection';
import {
  catchUpFailed,
  conversationOpened,
  selectViewedChannelId,
} from '../../store/chat/conversations';
import { recordsChanged } from '../../store/frames';
import { createCatchUp } from './catchUp';
import { keepHistoryFiles } from './historyFiles';

const THREADS_FETCHED_AHEAD = 15;

function isBehind(
  { checkpoint, messages }: ChatHistory,
  { lastMessage }: Thread
): boolean {
  if (!lastMessage) return false;
  const held = messages[lastMessage.id];
  return !held || !checkpoint || held.revision > checkpoint.revision;
}

export function syncHistories(core: Core): void {
  const { device, listen, store } = core;
  const historyFiles = keepHistoryFiles(core);
  const fetchChanges = createCatchUp(core, historyFiles);
  /** Checked since the socket opened, so that its frames keep them whole. */
  const checkedIds = new Set<string>();
  const copiedIds = (): string[] => selectCopiedChannelIds(store.getState());
  const viewedId = (): string | null => selectViewedChannelId(store.getState());

  function catchUp(channelId: string | null): void {
    if (!channelId) return;
    checkedIds.add(channelId);
    fetchChanges(channelId).catch(device.log.errorIn('drop a history'));
  }

  async function keepRecent(threads: Thread[]): Promise<void> {
    for (const channelId of copiedIds()) {
      if (threads.some(({ id }) => id === channelId)) continue;
      if (channelId === viewedId()) catchUp(channelId);
      else await historyFiles.drop(channelId);
    }
    for (const thread of threads.slice(0, THREADS_FETCHED_AHEAD)) {
      const history = await historyFiles.restore(thread.id);
      const isWhole = checkedIds.has(thread.id) && history.checkpoint;
      if (!isWhole && isBehind(history, thread)) catchUp(thread.id);
    }
  }

  listen({
    actionCreator: conversationOpened,
    effect: ({ payload: channelId }) => catchUp(channelId),
  });
  listen({
    actionCreator: connected,
    effect() {
      checkedIds.clear();
      catchUp(viewedId());
    },
  });
  listen({
    actionCreator: catchUpFailed,
    effect({ payload }) {
      checkedIds.delete(payload.channelId);
    },
  });
  listen({
    actionCreator: recordsChanged,
    effect({ payload: { topics } }) {
      // A block is announced as `follows`, and it changes every history.
      if (topics.includes('messages') || topics.includes('follows'))
        copiedIds().forEach(catchUp);
    },
  });
  listen({
    matcher: chatApi.endpoints.listThreads.matchFulfilled,
    async effect() {
      const state = store.getState();
      // With no signal the list is an old copy, which proves nothing.
      if (state.connection === 'online') await keepRecent(selectThreads(state));
    },
  });
}
