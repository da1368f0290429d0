// A phone's copy of one channel. Frames may be lost, repeated or late: after
// the next catch-up the copy matches the server's all the same.

import type { Page } from '../common/lists';
import type { ChatFrame } from './frames';
import type { CatchUp, Checkpoint, Message } from './messages';

export interface ChatHistory {
  messages: Record<string, Message>;
  /** Only a catch-up moves it, since a frame says nothing of those missed. */
  checkpoint: Checkpoint | null;
  deliveredSeq: number;
  /** No page is missing from this message on. */
  fromSeq: number;
  /** Fetches the page before `fromSeq`. */
  olderCursor: string | null;
}

export const EMPTY_CHAT_HISTORY: ChatHistory = {
  messages: {},
  checkpoint: null,
  deliveredSeq: 0,
  fromSeq: 0,
  olderCursor: null,
};

/** A rider who has changed their name must not show as two people. */
function withSendersOf(
  messages: Message[],
  arrivals: Message[]
): ChatHistory['messages'] {
  const senders = new Map(arrivals.map(each => [each.senderId, each.sender]));
  const entries = messages.map(message => {
    const sender = senders.get(message.senderId) ?? message.sender;
    const isRenamed = sender?.displayName !== message.sender?.displayName;
    return [message.id, isRenamed ? { ...message, sender } : message] as const;
  });
  return Object.fromEntries(entries);
}

export function withMessages(
  history: ChatHistory,
  arrivals: Message[]
): ChatHistory {
  const messages = { ...history.messages };
  for (const message of arrivals) {
    const heldRevision = messages[message.id]?.revision ?? 0;
    if (message.revision >= heldRevision) messages[message.id] = message;
  }
  return {
    ...history,
    messages: withSendersOf(Object.values(messages), arrivals),
  };
}

function withDelivery(history: ChatHistory, seq: number): ChatHistory {
  return { ...history, deliveredSeq: Math.max(history.deliveredSeq, seq) };
}

function withPage(history: ChatHistory, page: Page<Message>): ChatHistory {
  const oldest = page.items.at(-1);
  return {
    ...withMessages(history, page.items),
    fromSeq: oldest && page.nextCursor ? oldest.seq : 0,
    olderCursor: page.nextCursor,
  };
}

export function withChatFrame(
  history: ChatHistory,
  frame: ChatFrame
): ChatHistory {
  return frame.type === 'delivered'
    ? withDelivery(history, frame.deliveredSeq)
    : withMessages(history, [frame.message]);
}

/** A page that was asked for before the copy started over would leave a hole. */
export function withOlderPage(
  history: ChatHistory,
  cursor: string,
  page: Page<Message>
): ChatHistory {
  return cursor === history.olderCursor ? withPage(history, page) : history;
}

/** Ask for one catch-up of a channel at a time. */
export function withCatchUp(
  history: ChatHistory,
  catchUp: CatchUp
): ChatHistory {
  const { checkpoint, deliveredSeq, startsOver, items } = catchUp;
  const caughtUp = { ...withDelivery(history, deliveredSeq), checkpoint };
  if (!startsOver) return withMessages(caughtUp, items);

  const arrivedMeanwhile = Object.values(history.messages).filter(
    message => message.revision > checkpoint.revision
  );
  const newestPage = withPage({ ...caughtUp, messages: {} }, catchUp);
  return withMessages(newestPage, arrivedMeanwhile);
}

/** The messages to show, newest first. */
export function shownMessages(history: ChatHistory): Message[] {
  return Object.values(history.messages)
    .filter(message => message.seq >= history.fromSeq)
    .sort((a, b) => b.seq - a.seq);
}

/** One tick is stored, two is delivered to all and to at least one rider. */
export function tickCount(
  { seq }: { seq: number },
  { deliveredSeq }: { deliveredSeq: number }
): 1 | 2 {
  return seq <= deliveredSeq ? 2 : 1;
}
