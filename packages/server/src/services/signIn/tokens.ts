// Signs and reads the two tokens of a session.

import { MINUTE_MS, type Tokens } from '@softpedal/shared';
import { jwtVerify, SignJWT } from 'jose';
import type { BaseContext } from '../../context';
import { fromNow } from '../../helpers/clock';
import { ApiError } from '../../helpers/errors';

const ACCESS_LIFETIME_MS = 15 * MINUTE_MS;

export interface Session {
  sessionId: string;
  userId: string;
  /** How often the refresh token has been replaced. */
  generation: number;
}

type Purpose = 'access' | 'refresh';
type Signer = Pick<BaseContext, 'settings' | 'clock'>;

export function signInAgain(): ApiError {
  return new ApiError('unauthorized', 'Sign in to continue.');
}

export async function issueTokens(
  { settings, clock }: Signer,
  session: Session
): Promise<Tokens> {
  const key = Buffer.from(settings.TOKEN_SECRET);
  const token = (purpose: Purpose): SignJWT =>
    new SignJWT({ ...session })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(purpose);
  return {
    accessToken: await token('access')
      .setExpirationTime(fromNow(clock, ACCESS_LIFETIME_MS))
      .sign(key),
    refreshToken: await token('refresh').sign(key),
  };
}

export async function readToken(
  { settings, clock }: Signer,
  purpose: Purpose,
  token: string,
  { mayBeExpired = false } = {}
): Promise<Session> {
  try {
    const { payload } = await jwtVerify<Session>(
      token,
      Buffer.from(settings.TOKEN_SECRET),
      {
        algorithms: ['HS256'],
        audience: purpose,
        currentDate: mayBeExpired ? new Date(0) : clock.now(),
      }
    );
    return payload;
  } catch {
    throw signInAgain();
  }
}
