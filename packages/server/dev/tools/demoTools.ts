// What the preview's panel does with the demo club.

import type { Ride } from '@softpedal/shared';
import { Router } from 'express';
import { sendClubOut } from '../demo/outing';
import { DEMO_NAMES, DEMO_RIDERS, demoEmail } from '../demo/riders';
import type { StandInServer } from '../standInServer';

export function demoTools(server: StandInServer, ride: Ride | null): Router {
  const tools = Router();
  let bringHome: (() => Promise<void>) | null = null;

  tools.get('/demo', (_request, response) => {
    const riders = DEMO_NAMES.map(name => ({
      name: DEMO_RIDERS[name],
      email: demoEmail(name),
    }));
    response.json({ riders, ride });
  });

  tools.put('/outing', async ({ body }, response) => {
    await bringHome?.();
    bringHome = await sendClubOut(server, body).catch(() => null);
    response.sendStatus(bringHome ? 204 : 409);
  });

  tools.delete('/outing', async (_request, response) => {
    await bringHome?.();
    response.sendStatus(204);
  });

  return tools;
}
