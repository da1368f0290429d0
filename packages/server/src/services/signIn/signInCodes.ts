// Six-digit codes sent by e-mail. Each network that asks has its own code and
// its own five guesses, so a stranger can neither replace nor spoil a rider's.

import { randomInt } from 'node:crypto';
import {
  MINUTE_MS,
  type CodeRequest,
  type VerifyRequest,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import { fromNow } from '../../helpers/clock';
import { ApiError } from '../../helpers/errors';
import { keyedHash } from '../../helpers/secrets';
import { translator } from '../../i18n';
import { sendMail } from '../mail/mailer';
import { countCode, resetCodeCount } from './codeLimits';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const GUESSES: RateLimit = { name: 'guess', tries: 5, perSeconds: 900 };

type Guess = Pick<VerifyRequest, 'email' | 'code'>;

function hashCode({ settings }: Context, { email, code }: Guess): string {
  return keyedHash(settings.TOKEN_SECRET, 'sign-in code', email, code);
}

function hashNetwork({ settings }: Context, network: string): string {
  return keyedHash(settings.TOKEN_SECRET, 'network', network);
}

function wrongCode(): ApiError {
  return new ApiError('wrong_code', 'That code is wrong or has expired.');
}

export async function sendCode(
  context: Context,
  { email, language = 'en' }: CodeRequest,
  network: string,
  purpose: 'signIn' | 'deletion' = 'signIn'
): Promise<void> {
  const uncount = await countCode(context, email, network);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const t = translator(language);

  // Mailed first, so that a failure leaves the last code working.
  try {
    await sendMail(context, {
      to: email,
      subject: t('mail.codeSubject', { code }),
      text: [t(`mail.codeFor.${purpose}`), code, t('mail.codeTerms')].join(
        '\n\n'
      ),
    });
  } catch (error) {
    await uncount();
    throw error;
  }

  const stored = {
    codeHash: hashCode(context, { email, code }),
    expiresAt: fromNow(context.clock, CODE_LIFETIME_MS),
  };
  await context.db
    .insertInto('signInCodes')
    .values({ email, networkHash: hashNetwork(context, network), ...stored })
    .onConflict(conflict =>
      conflict.columns(['email', 'networkHash']).doUpdateSet(stored)
    )
    .execute();
}

/**
 * A phone may change networks while it waits for the mail. So those that asked
 * for no code can try the newest one, and share five guesses between them.
 */
export async function checkCode(
  context: Context,
  guess: Guess,
  network: string
): Promise<void> {
  const isOwn = sql<boolean>`network_hash = ${hashNetwork(context, network)}`;
  const pending = await context.db
    .selectFrom('signInCodes')
    .select(['codeHash', isOwn.as('isOwn')])
    .where('email', '=', guess.email)
    .where('expiresAt', '>', context.clock.now())
    .orderBy('isOwn', 'desc')
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();

  // One count for each code, and for whether this network asked for it.
  const guesser = JSON.stringify([guess.email, pending]);
  // Counted before the check, so that guesses sent at once cannot outrun it.
  await context.rateLimiter.spend(GUESSES, guesser);
  if (pending?.codeHash !== hashCode(context, guess)) throw wrongCode();
  await context.rateLimiter.reset(GUESSES, guesser);
}

/** Call after `checkCode`. Of two who send the same code at once, one gets past. */
export async function redeemCode(
  context: Context,
  email: string,
  network: string
): Promise<void> {
  await context.db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .returning('email')
    .executeTakeFirstOrThrow(() => wrongCode());
  await resetCodeCount(context, email, network);
}
