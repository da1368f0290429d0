// Reports of abuse.

import { newReport } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { createReport } from '../../services/moderation/reports';

export function reportRoutes(context: Context): Router {
  const router = Router();

  router.post('/reports', async ({ userId, body }, response) => {
    const report = await createReport(context, userId, newReport.parse(body));
    response.status(201).json(report);
  });

  return router;
}
