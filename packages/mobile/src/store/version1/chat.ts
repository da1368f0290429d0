// Upgrades threads and histories that storage version 1 kept, by filling in the
// newer fields.

import type { ChatHistory, Message, RideCard, Thread } from '@softpedal/shared';

export type RideCardV1 = Pick<
  RideCard,
  | 'id'
  | 'title'
  | 'startsAt'
  | 'timeZone'
  | 'state'
  | 'myRsvp'
  | 'distanceM'
  | 'thumbnail'
>;

type MessageV1 = Pick<
  Message,
  | 'id'
  | 'channelId'
  | 'seq'
  | 'revision'
  | 'senderId'
  | 'sender'
  | 'type'
  | 'body'
  | 'mediaId'
  | 'durationMs'
  | 'lat'
  | 'lng'
  | 'rideId'
  | 'reactions'
  | 'deliveredTo'
  | 'deleted'
  | 'sentAt'
> & { ride: RideCardV1 | null };

function upgradeMessage(old: MessageV1): Message {
  return { ...old, replyToId: null };
}

type ChatHistoryV1 = Pick<
  ChatHistory,
  'checkpoint' | 'deliveredSeq' | 'fromSeq' | 'olderCursor'
> & { messages: Record<string, MessageV1> };

export function upgradeChatHistory(old: ChatHistoryV1): ChatHistory {
  const messages = Object.values(old.messages).map(
    message => [message.id, upgradeMessage(message)] as const
  );
  return { ...old, messages: Object.fromEntries(messages) };
}

type ThreadV1 = Pick<
  Thread,
  | 'id'
  | 'kind'
  | 'name'
  | 'groupId'
  | 'groupName'
  | 'rideId'
  | 'peer'
  | 'muted'
  | 'lastMessage'
  | 'unreadCount'
  | 'lastSeq'
  | 'readSeq'
  | 'receivedSeq'
  | 'deliveredSeq'
  | 'activeAt'
>;

export function upgradeThread(old: ThreadV1): Thread {
  return { ...old, pinnedMessage: null };
}
