// Passkeys: signing in with one is open, and the rest needs a session.

import {
  idParams,
  passkeyAssertion,
  passkeyRegistration,
  asSinglePage,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import {
  addPasskey,
  listPasskeys,
  offerNewPasskey,
  removePasskey,
} from '../../services/signIn/passkeys';
import {
  offerPasskeySignIn,
  signInWithPasskey,
} from '../../services/signIn/passkeySignIn';
import { networkOf } from './network';

export function passkeySignInRoutes(context: Context): Router {
  const router = Router();

  router.post('/auth/passkey/assert', async (request, response) => {
    const { credential } = passkeyAssertion.parse(request.body);
    response.json(
      credential
        ? await signInWithPasskey(context, credential)
        : await offerPasskeySignIn(context, networkOf(request))
    );
  });

  return router;
}

export function passkeyRoutes(context: Context): Router {
  const router = Router();

  router.post('/auth/passkey/register', async ({ userId, body }, response) => {
    const { credential, name } = passkeyRegistration.parse(body);
    if (credential) {
      const passkey = await addPasskey(context, userId, credential, name);
      response.status(201).json(passkey);
    } else {
      response.json(await offerNewPasskey(context, userId));
    }
  });

  router.get('/me/passkeys', async ({ userId }, response) => {
    response.json(asSinglePage(await listPasskeys(context, userId)));
  });

  router.delete('/me/passkeys/:id', async ({ userId, params }, response) => {
    await removePasskey(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  return router;
}
