// One session for each signed-in phone: a short access token, and a refresh
// token that is replaced each time it is used.

import {
  ACCOUNT_DELETED,
  DAY_MS,
  type SignedIn,
  type SignOutRequest,
  type Tokens,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { fromNow } from '../../helpers/clock';
import { refuseIfSuspended } from '../accounts/suspension';
import { ApiError } from '../../helpers/errors';
import { wasDeleted } from '../accounts/deletedAccounts';
import { issueTokens, readToken, signInAgain, type Session } from './tokens';
import { getUser } from '../accounts/users';

const IDLE_LIFETIME_MS = 180 * DAY_MS;
const SESSION_FIELDS = ['id as sessionId', 'userId', 'generation'] as const;

export async function startSession(
  context: Context,
  userId: string
): Promise<SignedIn> {
  const session = await inTransaction(context, async transaction => {
    await refuseIfSuspended(transaction, userId);
    return transaction.db
      .insertInto('sessions')
      .values({
        userId,
        expiresAt: fromNow(transaction.clock, IDLE_LIFETIME_MS),
      })
      .returning(SESSION_FIELDS)
      .executeTakeFirstOrThrow();
  });
  const tokens = await issueTokens(context, session);
  return { ...tokens, user: await getUser(context, userId) };
}

export async function checkAccessToken(
  context: Pick<Context, 'db' | 'settings' | 'clock'>,
  accessToken: string
): Promise<Session> {
  const session = await readToken(context, 'access', accessToken);
  const isOpen = await context.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', session.sessionId)
    .executeTakeFirst();
  if (!isOpen) throw signInAgain();
  return session;
}

/**
 * A refresh token works until its successor has been used, because the answer
 * that carried the successor may have been lost. An older one must be a copy,
 * and ends the session.
 */
export async function refreshSession(
  context: Context,
  refreshToken: string
): Promise<Tokens> {
  const { sessionId, userId, generation } = await readToken(
    context,
    'refresh',
    refreshToken
  );
  const session = await context.db
    .updateTable('sessions')
    .set({
      generation: generation + 1,
      expiresAt: fromNow(context.clock, IDLE_LIFETIME_MS),
    })
    .where('id', '=', sessionId)
    .where('generation', 'in', [generation, generation + 1])
    .where('expiresAt', '>', context.clock.now())
    .returning(SESSION_FIELDS)
    .executeTakeFirst();
  if (session) return issueTokens(context, session);

  if (await wasDeleted(context, userId)) {
    throw new ApiError('unauthorized', 'This account has been deleted.', {
      reason: ACCOUNT_DELETED,
    });
  }
  await endSession(context, { refreshToken });
  throw signInAgain();
}

/**
 * A phone that signs out with no signal keeps only its access token, which soon
 * serves for nothing but this.
 */
export async function endSession(
  context: Context,
  request: SignOutRequest
): Promise<void> {
  const { sessionId } =
    'refreshToken' in request
      ? await readToken(context, 'refresh', request.refreshToken)
      : await readToken(context, 'access', request.accessToken, {
          mayBeExpired: true,
        });
  await context.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  await context.bus.publish({ kind: 'sessionsEnded', sessionIds: [sessionId] });
}
