// Tells a load balancer whether this instance can serve.

import { Router } from 'express';
import { sql } from 'kysely';
import type { Context } from '../context';

export function healthRoutes({ db }: Context): Router {
  return Router().get('/health', async (_request, response) => {
    await sql`select 1`.execute(db);
    response.json({ status: 'ok' });
  });
}
