// The socket's frames for chat.

import type { Message } from './contracts';

export type ChatFrame = { type: 'message'; message: Message };
