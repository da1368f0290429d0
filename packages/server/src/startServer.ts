// Brings one server instance up from its parts, and down again in order.

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { Context, Core, Parts } from './context';
import { openBus } from './db/bus';
import { openDatabase } from './db/database';
import { createRateLimiter } from './db/rateLimiter';
import { OperatorError } from './helpers/errors';
import { startJobs } from './jobs/startJobs';
import { attachSockets } from './realtime/sockets';
import { openMaps } from './services/maps/maps';

export interface RunningServer {
  context: Context;
  port: number;
  stop(): Promise<void>;
}

export async function startServer({
  createPush,
  ...parts
}: Parts): Promise<RunningServer> {
  const { settings, log } = parts;
  const { db, pool } = await openDatabase(settings.DATABASE_URL, log);
  const bus = await openBus(settings.DATABASE_URL, log);
  const rateLimiter = createRateLimiter(pool, settings.TOKEN_SECRET);
  const core: Core = { ...parts, db, bus, rateLimiter };
  const context: Context = {
    ...core,
    maps: await openMaps(core),
    push: createPush(core),
  };

  const jobs = await startJobs(context, pool);
  const http = createServer(createApp(context));
  const sockets = attachSockets(context, http);
  await once(http.listen(settings.PORT, settings.HOST), 'listening').catch(
    (error: Error) => {
      throw new OperatorError(`Cannot listen on PORT: ${error.message}.`);
    }
  );

  async function stop(): Promise<void> {
    const drained = once(http.close(), 'close');
    await sockets.close();
    await drained;
    await jobs.stop();
    await context.maps.close();
    await bus.close();
    await db.destroy();
  }

  return { context, port: (http.address() as AddressInfo).port, stop };
}
