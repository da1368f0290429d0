// Keyed hashes and unguessable strings.

import { createHmac, randomBytes } from 'node:crypto';

/** Without the key, a copy of the database cannot be searched for the value. */
export function keyedHash(key: string, ...parts: string[]): string {
  return createHmac('sha256', key)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

export function unguessable(): string {
  return randomBytes(18).toString('base64url');
}
