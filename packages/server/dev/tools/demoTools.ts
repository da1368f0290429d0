// What the preview's panel does with the demo club.

import type { Ride } from '@softpedal/shared';
import { Router } from 'express';
import { sendClubOut, type Outing } from '../demo/outing';
import { DEMO_NAMES, DEMO_RIDERS, demoEmail } from '../demo/riders';
import type { StandInServer } from '../standInServer';

export function demoTools(server: StandInServer, ride: Ride | null): Router {
  const tools = Router();
  let outing: Outing | null = null;

  tools.get('/demo', (_request, response) => {
    const riders = DEMO_NAMES.map(name => ({
      name: DEMO_RIDERS[name],
      email: demoEmail(name),
    }));
    response.json({ riders, ride });
  });

  tools.put('/outing', async ({ body }, response) => {
    await outing?.bringHome();
    outing = await sendClubOut(server, body).catch(() => null);
    response.sendStatus(outing ? 204 : 409);
  });

  tools.post('/outing/skip', ({ body }, response) => {
    outing?.skipTime(body.ms);
    response.sendStatus(204);
  });

  tools.delete('/outing', async (_request, response) => {
    await outing?.bringHome();
    response.sendStatus(204);
  });

  return tools;
}
