// A message to whoever runs the server.

import { z } from 'zod';
import { textField } from '../common/fields';
import { LIMITS } from '../common/limits';

export const supportRequest = z.object({
  subject: textField(LIMITS.nameCharacters).optional(),
  message: textField(LIMITS.messageCharacters).min(1, 'required'),
});
export type SupportRequest = z.infer<typeof supportRequest>;
