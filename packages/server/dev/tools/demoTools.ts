// What the preview's panel does with the demo club.

import type { Route } from '@softpedal/shared';
import { Router } from 'express';
import { planOuting, sendClubOut, type Outing } from '../demo/outing';
import { BACK_MARKER, DEMO_RIDERS, demoEmail } from '../demo/riders';
import type { StandInServer } from '../standInServer';

const LOGINS = [
  { name: 'maya', role: 'leader' },
  { name: 'priya', role: 'member' },
  { name: BACK_MARKER, role: 'back marker' },
] as const;

export interface DemoTools {
  router: Router;
  /** Riders left out would still be out, and in SOS, at the next start. */
  bringHome(): Promise<void>;
}

export function createDemoTools(
  server: StandInServer,
  loop: Route | null
): DemoTools {
  const router = Router();
  let outing: Outing | null = null;

  async function bringHome(): Promise<void> {
    await outing?.bringHome();
    outing = null;
  }

  router.get('/demo', (_request, response) => {
    const riders = LOGINS.map(({ name, role }) => ({
      name: DEMO_RIDERS[name],
      email: demoEmail(name),
      role,
    }));
    response.json({ riders, loop });
  });

  router.post('/demo/ride', async (_request, response) => {
    if (loop) response.json(await planOuting(server, loop));
    else response.sendStatus(409);
  });

  router.put('/outing', async ({ body }, response) => {
    await bringHome();
    outing = await sendClubOut(server, body);
    response.sendStatus(204);
  });

  router.post('/outing/mishaps', async ({ body }, response) => {
    await outing?.cause(body.mishap);
    response.sendStatus(outing ? 204 : 409);
  });

  router.delete('/outing/mishaps', async (_request, response) => {
    await outing?.endMishaps();
    response.sendStatus(204);
  });

  router.post('/outing/skip', ({ body }, response) => {
    outing?.skipTime(body.ms);
    response.sendStatus(204);
  });

  router.delete('/outing', async (_request, response) => {
    await bringHome();
    response.sendStatus(204);
  });

  return { router, bringHome };
}
