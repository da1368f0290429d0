// Keeps each history that is in memory as a file, to read with no signal.

import {
  EMPTY_CHAT_HISTORY,
  mediaPath,
  shownMessages,
  withMessages,
  type ChatHistory,
} from '@softpedal/shared';
import { createSerialQueue } from '../../helpers/async/serialQueue';
import type { Core } from '../../services/core';
import { removeMediaFiles } from '../../services/mediaFiles';
import {
  forgetCopy,
  keepCopy,
  readCopy,
} from '../../services/transport/offlineCopies';
import { selectMyId } from '../../store/account';
import {
  historyDropped,
  historyRestored,
  selectHistories,
  selectHistory,
} from '../../store/chat/conversations';

const MESSAGES_KEPT = 200;

export interface HistoryFiles {
  /** Brings a history into memory, empty if there is no file of it. */
  restore(channelId: string): Promise<ChatHistory>;
  /** Takes it off the phone, with what was downloaded for it. */
  drop(channelId: string): Promise<void>;
}

const copyName = (channelId: string): string => `chat-${channelId}`;

/** A shortened copy has no checkpoint, so its next catch-up starts over. */
function shortened(history: ChatHistory): ChatHistory {
  const messages = shownMessages(history);
  if (messages.length <= MESSAGES_KEPT) return history;
  return withMessages(
    { ...EMPTY_CHAT_HISTORY, deliveredSeq: history.deliveredSeq },
    messages.slice(0, MESSAGES_KEPT)
  );
}

function mediaPathsOf({ messages }: ChatHistory): string[] {
  return Object.values(messages).flatMap(({ mediaId }) =>
    mediaId ? mediaPath(mediaId) : []
  );
}

export function keepHistoryFiles({ device, store, watch }: Core): HistoryFiles {
  const inTurn = createSerialQueue();
  const onDisk = new WeakSet<ChatHistory>([EMPTY_CHAT_HISTORY]);
  const userId = (): string | undefined => selectMyId(store.getState());

  async function saveChanged(): Promise<void> {
    for (const channelId of Object.keys(selectHistories(store.getState()))) {
      const history = selectHistory(store.getState(), channelId);
      if (!history || onDisk.has(history)) continue;
      onDisk.add(history);
      await keepCopy(device, copyName(channelId), shortened(history));
    }
  }

  async function restore(channelId: string): Promise<ChatHistory> {
    const held = selectHistory(store.getState(), channelId);
    if (held) return held;
    const ownerId = userId();
    const copy = await readCopy(device, copyName(channelId));
    const history = (copy as ChatHistory | null) ?? EMPTY_CHAT_HISTORY;
    onDisk.add(history);
    if (ownerId && ownerId === userId())
      store.dispatch(historyRestored({ channelId, history }));
    return history;
  }

  async function drop(channelId: string): Promise<void> {
    const history = await restore(channelId);
    store.dispatch(historyDropped(channelId));
    await forgetCopy(device, copyName(channelId));
    await removeMediaFiles(device.files, mediaPathsOf(history));
  }

  watch(selectHistories, () => inTurn(saveChanged));
  return {
    restore: channelId => inTurn(() => restore(channelId)),
    drop: channelId => inTurn(() => drop(channelId)),
  };
}
