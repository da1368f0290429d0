// What can go wrong in chat.

export const CHAT_ERRORS = {
  cannot_message: 403,
  last_channel: 409,
  too_many_channels: 409,
} as const;
