// Lets a request through only with a valid access token, and says whose it is.

import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { checkAccessToken } from '../services/signIn/sessions';

declare module 'express-serve-static-core' {
  interface Request {
    userId: string;
    sessionId: string;
  }
}

export function requireSignIn(context: Context): RequestHandler {
  return async (request, _response, next) => {
    const token = request.get('Authorization')?.replace(/^Bearer /i, '');
    const { userId, sessionId } = await checkAccessToken(context, token ?? '');
    request.userId = userId;
    request.sessionId = sessionId;
    next();
  };
}
