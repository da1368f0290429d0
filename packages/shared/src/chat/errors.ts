// What can go wrong in chat.

export const CHAT_ERRORS = {
  cannot_message: 403,
} as const;
