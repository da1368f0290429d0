// The socket's frames for chat.

import type { Message } from './messages';

export type ChatFrame =
  /** A new message, or one that has just been deleted. */
  | { type: 'message'; message: Message }
  /** It carries the whole message, so it can overtake or replace that frame. */
  | { type: 'reaction'; message: Message }
  | { type: 'delivered'; channelId: string; deliveredSeq: number };
