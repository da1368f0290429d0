// The stylesheet, script and icon of the web pages.

import path from 'node:path';
import { Router } from 'express';
import { ASSETS } from '../pages/assets';

export function assetRoutes(): Router {
  const router = Router();
  for (const [name, content] of Object.entries(ASSETS)) {
    router.get(`/assets/${name}`, (_request, response) => {
      response.set('Cache-Control', 'max-age=300');
      response.type(path.extname(name)).send(content);
    });
  }
  return router;
}
