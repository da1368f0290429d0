// Messages and reactions in the outbox: putting them in, and reading back those
// that the server does not have yet.

import {
  reactionRequest,
  type Message,
  type NewMessage,
  type Rider,
} from '@softpedal/shared';
import type { Failure } from '../helpers/failure';
import type { NewEntry, OutboxEntry } from '../store/outbox';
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

const messagesUrl = (channelId: string): string =>
  `/channels/${channelId}/messages`;
const reactionUrl = (messageId: string): string =>
  `/messages/${messageId}/reaction`;

export function queueMessage(
  outbox: Outbox,
  channelId: string,
  message: NewMessage,
  preview?: NewEntry['preview']
): Promise<void> {
  return outbox.add({
    id: message.id,
    kind: 'message',
    method: 'POST',
    url: messagesUrl(channelId),
    body: message,
    preview,
    waitsFor: 'mediaId' in message ? [message.mediaId] : undefined,
  });
}

/** Null takes the rider's reaction back. */
export function queueReaction(
  outbox: Outbox,
  messageId: string,
  emoji: string | null
): Promise<void> {
  return outbox.add({
    kind: 'reaction',
    method: emoji ? 'PUT' : 'DELETE',
    url: reactionUrl(messageId),
    body: emoji ? { emoji } : undefined,
  });
}

export function retryMessage(outbox: Outbox, { id, mediaId }: Message): void {
  if (mediaId) outbox.retry(mediaId);
  outbox.retry(id);
}

export function discardMessage(outbox: Outbox, { id, mediaId }: Message): void {
  outbox.discard(id);
  if (mediaId) outbox.discard(mediaId);
}

function asMessage(entry: OutboxEntry, channelId: string, me: Rider): Message {
  return {
    channelId,
    seq: 0,
    revision: 0,
    senderId: me.id,
    sender: me,
    ...BARE_MESSAGE,
    sentAt: new Date(entry.queuedAt).toISOString(),
    ...(entry.body as NewMessage),
    ...entry.preview,
  };
}

/** Oldest first. */
export function unsentMessages(
  entries: OutboxEntry[],
  channelId: string,
  me: Rider
): UnsentMessage[] {
  const refused = entries.filter(({ state }) => state === 'failed');
  return entries
    .filter(({ url }) => url === messagesUrl(channelId))
    .map(entry => {
      const partIds = [entry.id, ...(entry.waitsFor ?? [])];
      return {
        message: asMessage(entry, channelId, me),
        refusal:
          refused.find(({ id }) => partIds.includes(id))?.failure ?? null,
      };
    });
}

/** The message as it will be once the rider's latest reaction has arrived. */
export function withUnsentReaction(
  message: Message,
  entries: OutboxEntry[],
  myId: string
): Message {
  const latest = entries
    .filter(({ url }) => url === reactionUrl(message.id))
    .at(-1);
  if (!latest) return message;
  const { [myId]: _earlier, ...reactions } = message.reactions;
  if (latest.body) reactions[myId] = reactionRequest.parse(latest.body).emoji;
  return { ...message, reactions };
}
