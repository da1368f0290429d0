// The privacy policy.

import { LINKS } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import PrivacyPage from '../../pages/PrivacyPage';
import { sendPage } from '../../pages/sendPage';

export function privacyPageRoutes(context: Context): Router {
  return Router().get(LINKS.privacy.path, (_request, response) => {
    sendPage(context, response, <PrivacyPage />);
  });
}
