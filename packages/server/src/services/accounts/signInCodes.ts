// Signing in with a six-digit code sent by e-mail.

import { randomInt } from 'node:crypto';
import {
  MINUTE_MS,
  type CodeRequest,
  type SignedIn,
  type VerifyRequest,
} from '@softpedal/shared';
import type { Context } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import { fromNow } from '../../helpers/clock';
import { ApiError } from '../../helpers/errors';
import { keyedHash } from '../../helpers/secrets';
import { translator } from '../../i18n';
import { sendMail } from '../mail/mailer';
import { startSession } from './sessions';
import { findOrCreateUser } from './users';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

const GUESSES: RateLimit = { name: 'guess', tries: 5, perSeconds: 900 };
const CODES_TO_ONE_MAILBOX: RateLimit = {
  name: 'code',
  tries: 10,
  perSeconds: 900,
};
// Leaves room for a whole club signing up on one café's Wi-Fi.
const CODES_FROM_ONE_NETWORK: RateLimit = {
  name: 'network',
  tries: 300,
  perSeconds: 900,
};

function hashCode({ settings }: Context, email: string, code: string): string {
  return keyedHash(settings.TOKEN_SECRET, 'sign-in code', email, code);
}

export async function sendCode(
  context: Context,
  { email, language = 'en' }: CodeRequest,
  ipAddress: string
): Promise<void> {
  await context.rateLimiter.spend(CODES_FROM_ONE_NETWORK, ipAddress);
  await context.rateLimiter.spend(CODES_TO_ONE_MAILBOX, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const stored = {
    codeHash: hashCode(context, email, code),
    expiresAt: fromNow(context.clock, CODE_LIFETIME_MS),
  };
  await context.db
    .insertInto('signInCodes')
    .values({ email, ...stored })
    .onConflict(conflict => conflict.column('email').doUpdateSet(stored))
    .execute();

  const t = translator(language);
  await sendMail(context, {
    to: email,
    subject: t('mail.codeSubject', { code }),
    text: t('mail.codeBody', { code }),
  });
}

export async function signInWithCode(
  context: Context,
  { code, ...account }: VerifyRequest
): Promise<SignedIn> {
  const { email } = account;
  // Counted before the check, so that guesses sent at once cannot outrun it.
  await context.rateLimiter.spend(GUESSES, email);

  const used = await context.db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', hashCode(context, email, code))
    .where('expiresAt', '>', context.clock.now())
    .returning('email')
    .executeTakeFirst();
  if (!used)
    throw new ApiError('wrong_code', 'That code is wrong or has expired.');

  await context.rateLimiter.reset(GUESSES, email);
  return startSession(context, await findOrCreateUser(context, account));
}
