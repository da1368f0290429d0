// Signing in by e-mail code, staying signed in, and signing out.

import { codeRequest, refreshRequest, verifyRequest } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { endSession, refreshSession } from '../../services/accounts/sessions';
import { sendCode, signInWithCode } from '../../services/accounts/signInCodes';

export function signInRoutes(context: Context): Router {
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    await sendCode(context, codeRequest.parse(request.body), request.ip ?? '');
    response.json({});
  });

  router.post('/auth/verify', async (request, response) => {
    response.json(
      await signInWithCode(context, verifyRequest.parse(request.body))
    );
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = refreshRequest.parse(request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { refreshToken } = refreshRequest.parse(request.body);
    await endSession(context, refreshToken);
    response.sendStatus(204);
  });

  return router;
}
