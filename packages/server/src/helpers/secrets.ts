// Keyed hashes, for what must be matched but never read back.

import { createHmac } from 'node:crypto';

/** Without the key, a copy of the database cannot be searched for the value. */
export function keyedHash(key: string, ...parts: string[]): string {
  return createHmac('sha256', key)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
