// Unguessable tokens, and keyed hashes for what must never be read back.

import { createHmac, randomBytes } from 'node:crypto';

/** In hex, because messengers leave a trailing - or _ out of a link. */
export function newLinkToken(): string {
  return randomBytes(16).toString('hex');
}

/** Without the key, a copy of the database cannot be searched for the value. */
export function keyedHash(key: string, ...parts: string[]): string {
  return createHmac('sha256', key)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
