// The page that switches e-mail about rides off.

import { LINKS } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { sendPage } from '../../pages/sendPage';
import StopMailPage from '../../pages/StopMailPage';
import {
  checkStopMailToken,
  stopMail,
} from '../../services/notifications/stopMail';

export function stopMailRoutes(context: Context): Router {
  const router = Router();
  const { path } = LINKS.stopMail;

  router.get(path, ({ params }, response) => {
    checkStopMailToken(context, params.token);
    sendPage(context, response, <StopMailPage stage="ask" />);
  });

  router.post(path, async ({ params }, response) => {
    await stopMail(context, params.token);
    sendPage(context, response, <StopMailPage stage="stopped" />);
  });

  return router;
}
