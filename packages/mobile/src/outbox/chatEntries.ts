// Messages and reactions in the outbox: putting them in, and reading back those
// that the server does not have yet.

import type { Message, NewMessage, Rider, Thread } from '@softpedal/shared';
import type { MessageToSend } from '../commands/chat';
import type { Failure } from '../helpers/failure';
import { hasType, type OutboxEntry } from '../store/outbox';
import { refusalsOf, withUnsent } from '../store/unsent';
import type { Outbox } from './startOutbox';

export interface UnsentMessage {
  message: Message;
  /** Why the server refused it, or its file. Null while it only waits. */
  refusal: Failure | null;
}

/** Nothing is attached to it, and nothing has happened to it yet. */
export const BARE_MESSAGE = {
  mediaId: null,
  durationMs: null,
  lat: null,
  lng: null,
  rideId: null,
  ride: null,
  replyToId: null,
  reactions: {},
  deliveredTo: [],
  deleted: false,
} satisfies Partial<Message>;

export function queueMessage(
  outbox: Outbox,
  channelId: string,
  message: NewMessage,
  meanwhile?: Pick<MessageToSend, 'preview' | 'newThread'>
): Promise<void> {
  return outbox.add({ type: 'sendMessage', channelId, message, ...meanwhile });
}

/** Null takes the rider's reaction back. */
export function queueReaction(
  outbox: Outbox,
  messageId: string,
  emoji: string | null
): Promise<void> {
  return outbox.add({ type: 'setReaction', messageId, emoji });
}

function asMessage(
  { command, queuedAt }: OutboxEntry<'sendMessage'>,
  me: Rider
): Message {
  return {
    channelId: command.channelId,
    seq: 0,
    revision: 0,
    senderId: me.id,
    sender: me,
    ...BARE_MESSAGE,
    sentAt: new Date(queuedAt).toISOString(),
    ...command.message,
    ...command.preview,
    replyToId: command.message.replyToId ?? null,
  };
}

/** Oldest first. */
export function unsentMessages(
  unsent: OutboxEntry[],
  channelId: string,
  me: Rider
): UnsentMessage[] {
  return unsent
    .filter(hasType('sendMessage'))
    .filter(({ command }) => command.channelId === channelId)
    .map(entry => ({
      message: asMessage(entry, me),
      refusal: refusalsOf(entry, unsent)[0]?.failure ?? null,
    }));
}

/** Puts first the conversations whose first message has not gone yet. */
export function withUnsentThreads(
  listed: Thread[],
  unsent: OutboxEntry[]
): Thread[] {
  return unsent
    .filter(hasType('sendMessage'))
    .flatMap(({ command }) => command.newThread ?? [])
    .reduce(
      (threads, begun) =>
        threads.some(({ id }) => id === begun.id)
          ? threads
          : [begun, ...threads],
      listed
    );
}

/** The message as it will be once the rider's latest reaction has arrived. */
export function withUnsentReaction(
  stored: Message,
  unsent: OutboxEntry[],
  myId: string
): Message {
  return withUnsent(stored, unsent, (message, { command }) => {
    if (command.type !== 'setReaction' || command.messageId !== message.id)
      return message;
    const { [myId]: _earlier, ...reactions } = message.reactions;
    if (command.emoji) reactions[myId] = command.emoji;
    return { ...message, reactions };
  });
}
