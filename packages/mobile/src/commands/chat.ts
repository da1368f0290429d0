// The commands for messages and reactions.

import type { Message, NewMessage, Thread } from '@softpedal/shared';
import { defineCommand } from './definition';

/** Shown while a message waits, and never sent. */
export type UnsentPreview = Partial<Pick<Message, 'durationMs' | 'ride'>>;

export interface MessageToSend {
  channelId: string;
  message: NewMessage;
  preview?: UnsentPreview;
  /** The conversation that it begins, which the server does not list yet. */
  newThread?: Thread;
}

function mediaIdsOf({ message }: MessageToSend): string[] {
  return 'mediaId' in message ? [message.mediaId] : [];
}

export const chatCommands = {
  sendMessage: defineCommand<MessageToSend, Message>({
    request: ({ channelId, message }) => ({
      method: 'POST',
      url: `/channels/${channelId}/messages`,
      body: message,
    }),
    queue: ({ channelId }) => `channel:${channelId}`,
    shownAs: () => 'message',
    id: ({ message }) => message.id,
    waitsFor: mediaIdsOf,
    ownMedia: mediaIdsOf,
  }),

  /** A null emoji takes the rider's reaction back. */
  setReaction: defineCommand<
    { messageId: string; emoji: string | null },
    Message
  >({
    request: ({ messageId, emoji }) => ({
      method: emoji ? 'PUT' : 'DELETE',
      url: `/messages/${messageId}/reaction`,
      body: emoji ? { emoji } : undefined,
    }),
    queue: ({ messageId }) => `reaction:${messageId}`,
    shownAs: () => 'reaction',
    needlessAfter: ['not_found'],
    replacesUnsent: true,
  }),
};
