// Signing in by e-mail code, staying signed in, and signing out.

import {
  codeRequest,
  refreshRequest,
  signOutRequest,
  verifyRequest,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { signInWithCode } from '../../services/signIn/codeSignIn';
import { endSession, refreshSession } from '../../services/signIn/sessions';
import { sendCode } from '../../services/signIn/signInCodes';
import { networkOf } from './network';

export function signInRoutes(context: Context): Router {
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const asked = codeRequest.parse(request.body);
    await sendCode(context, asked, networkOf(request));
    response.json({});
  });

  router.post('/auth/verify', async (request, response) => {
    const guess = verifyRequest.parse(request.body);
    response.json(await signInWithCode(context, guess, networkOf(request)));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = refreshRequest.parse(request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post('/auth/sign-out', async (request, response) => {
    await endSession(context, signOutRequest.parse(request.body));
    response.sendStatus(204);
  });

  return router;
}
