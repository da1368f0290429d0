// The files by which Apple and Google tie this domain to the app.

import { Router } from 'express';
import type { Context } from '../../context';
import {
  androidAssociation,
  appleAssociation,
} from '../../services/signIn/relyingParty';

export function associationRoutes({ settings }: Context): Router {
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_, response) => {
    response.json(appleAssociation(settings));
  });

  router.get('/.well-known/assetlinks.json', (_, response) => {
    response.json(androidAssociation(settings));
  });

  return router;
}
