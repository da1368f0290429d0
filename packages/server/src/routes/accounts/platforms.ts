// What Apple and Google ask of an app's domain.

import { Router } from 'express';
import type { Context } from '../../context';
import { renderAccountDeletionPage } from '../../pages/accountDeletion';
import { browserLanguage } from '../../pages/page';
import {
  androidAssociation,
  appleAssociation,
} from '../../services/accounts/relyingParty';
import { supportAddress } from '../../services/accounts/support';

export function platformRoutes({ settings }: Context): Router {
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_, response) => {
    response.json(appleAssociation(settings));
  });

  router.get('/.well-known/assetlinks.json', (_, response) => {
    response.json(androidAssociation(settings));
  });

  router.get('/delete-account', (request, response) => {
    const language = browserLanguage(request);
    response.send(
      renderAccountDeletionPage(language, supportAddress(settings))
    );
  });

  return router;
}
