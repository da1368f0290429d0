// A message to whoever runs the server.

import { z } from 'zod';
import { textField } from '../common/fields';
import { LIMITS } from '../common/limits';

/** The most of its error log that a phone keeps. */
export const LOG_CHARACTERS = 16_000;

export const supportRequest = z.object({
  subject: textField(LIMITS.nameCharacters).optional(),
  message: textField(LIMITS.messageCharacters).min(1, 'required'),
  log: z.string().max(LOG_CHARACTERS).optional(),
});
export type SupportRequest = z.infer<typeof supportRequest>;
