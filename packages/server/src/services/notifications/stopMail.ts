// The link in an e-mail that switches such mail off. It needs no sign-in, and
// can do nothing else.

import { timingSafeEqual } from 'node:crypto';
import { webLink, type Language } from '@softpedal/shared';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { keyedHash } from '../../helpers/secrets';
import { updateSettings } from '../accounts/settings';

function tokenOf({ settings }: Context, userId: string): string {
  return `${userId}.${keyedHash(settings.TOKEN_SECRET, 'stopMail', userId)}`;
}

export function stopMailUrl(
  context: Context,
  userId: string,
  language: Language
): string {
  const token = tokenOf(context, userId);
  return `${webLink(context.settings.PUBLIC_URL, 'stopMail', token)}?lang=${language}`;
}

/** Gives the id of the rider whose link it is. */
export function checkStopMailToken(context: Context, token: string): string {
  const [userId = ''] = token.split('.');
  const given = Buffer.from(token);
  const right = Buffer.from(tokenOf(context, userId));
  if (given.length !== right.length || !timingSafeEqual(given, right)) {
    throw notFound('link');
  }
  return userId;
}

export async function stopMail(context: Context, token: string): Promise<void> {
  const userId = checkStopMailToken(context, token);
  await updateSettings(context, userId, { alerts: { rideMail: false } });
}
