// How many sign-in codes may be asked for. Each code can be guessed at only a
// few times, so these limits are also what keeps guessing hopeless.

import type { Context } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';

const QUARTER_HOUR_S = 900;
const DAY_S = 86_400;

// Leaves room for a whole club signing up on one café's Wi-Fi.
const FROM_ONE_NETWORK: RateLimit = {
  name: 'network',
  tries: 300,
  perSeconds: QUARTER_HOUR_S,
};

// These two count one network's codes to one mailbox.
const ASKER_LATELY: RateLimit = {
  name: 'code',
  tries: 10,
  perSeconds: QUARTER_HOUR_S,
};
const ASKER_TODAY: RateLimit = {
  name: 'codesToday',
  tries: 20,
  perSeconds: DAY_S,
};

const MAILBOX: RateLimit = { name: 'mailbox', tries: 40, perSeconds: DAY_S };
// The other half is kept for each network's first code of the day, so that it
// takes twenty networks to leave the mailbox's owner none.
const MAILBOX_REPEATS: RateLimit = {
  name: 'repeats',
  tries: 20,
  perSeconds: DAY_S,
};

const askerOf = (email: string, network: string): string =>
  `${email} ${network}`;

/** Gives a function that takes the count back, for a code that could not be mailed. */
export async function countCode(
  { rateLimiter }: Context,
  email: string,
  network: string
): Promise<() => Promise<void>> {
  const asker = askerOf(email, network);
  // The mailbox comes last, so that a refused call uses none of its codes.
  await rateLimiter.spend(FROM_ONE_NETWORK, network);
  await rateLimiter.spend(ASKER_LATELY, asker);
  const isRepeat = (await rateLimiter.spend(ASKER_TODAY, asker)) > 1;
  if (isRepeat) await rateLimiter.spend(MAILBOX_REPEATS, email);
  await rateLimiter.spend(MAILBOX, email);

  return async () => {
    await rateLimiter.refund(ASKER_LATELY, asker);
    await rateLimiter.refund(ASKER_TODAY, asker);
    if (isRepeat) await rateLimiter.refund(MAILBOX_REPEATS, email);
    await rateLimiter.refund(MAILBOX, email);
  };
}

/** For when the mailbox's owner has shown that it is theirs. */
export async function resetCodeCount(
  { rateLimiter }: Context,
  email: string,
  network: string
): Promise<void> {
  const asker = askerOf(email, network);
  await rateLimiter.reset(ASKER_LATELY, asker);
  await rateLimiter.reset(ASKER_TODAY, asker);
  await rateLimiter.reset(MAILBOX_REPEATS, email);
  await rateLimiter.reset(MAILBOX, email);
}
