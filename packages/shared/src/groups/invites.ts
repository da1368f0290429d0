// Invite codes, and the links that carry them.

import { z } from 'zod';
import { textField } from '../common/fields';
import { DAY_MS } from '../common/time';

export const INVITE_LIFE_MS = 14 * DAY_MS;
export const INVITE_CODE_LENGTH = 10;
/** Without 0, 1, I, L and O, which are misread on a poster. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINK = /\/join\/(\w+)/i;

/** The code in a scanned link, a pasted message or what was typed, if any. */
export function inviteCodeIn(text: string): string | null {
  const typed = LINK.exec(text)?.[1] ?? text;
  const code = typed.replace(/[\s-]/g, '').toUpperCase();
  return CODE.test(code) ? code : null;
}

/** `inviteCode` is anything that `inviteCodeIn` can read. */
export const joinRequest = z.object({
  inviteCode: textField(1000).min(1, 'required'),
});

/** What the holder of a code learns before joining. */
export interface InvitePreview {
  groupId: string;
  name: string;
  description: string;
  memberCount: number;
  inviteCode: string;
  expiresAt: string;
  timeZone: string;
}
