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

/** Narrowest first, so that one network can use only half of a mailbox's codes. */
function mailboxLimits(
  email: string,
  ipAddress: string
): [RateLimit, string][] {
  const asker = `${email} ${ipAddress}`;
  return [
    [{ name: 'code', tries: 10, perSeconds: QUARTER_HOUR_S }, asker],
    [{ name: 'codesToday', tries: 20, perSeconds: DAY_S }, asker],
    [{ name: 'mailbox', tries: 40, perSeconds: DAY_S }, email],
  ];
}

export async function countCode(
  { rateLimiter }: Context,
  email: string,
  ipAddress: string
): Promise<void> {
  await rateLimiter.spend(FROM_ONE_NETWORK, ipAddress);
  for (const [limit, who] of mailboxLimits(email, ipAddress)) {
    await rateLimiter.spend(limit, who);
  }
}

/** For a code that could not be mailed. */
export async function uncountCode(
  { rateLimiter }: Context,
  email: string,
  ipAddress: string
): Promise<void> {
  for (const [limit, who] of mailboxLimits(email, ipAddress)) {
    await rateLimiter.refund(limit, who);
  }
}

/** For when the mailbox's owner has shown that it is theirs. */
export async function resetCodeCount(
  { rateLimiter }: Context,
  email: string,
  ipAddress: string
): Promise<void> {
  for (const [limit, who] of mailboxLimits(email, ipAddress)) {
    await rateLimiter.reset(limit, who);
  }
}
