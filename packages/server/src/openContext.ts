// Builds a context from its parts, and takes it down again in order.

import type { BaseContext, Context, Parts } from './context';
import { openBus } from './db/bus';
import { openDatabase } from './db/database';
import { createRateLimiter } from './db/rateLimiter';
import { startLiveWriter } from './services/live/liveWriter';
import { openMaps } from './services/maps/maps';
import { startNoticeQueue } from './services/notifications/noticeQueue';
import { openWorkers } from './workers/workers';

export async function openContext({
  createPush,
  ...parts
}: Parts): Promise<Context> {
  const { settings, log } = parts;
  const { db, pool } = await openDatabase(settings.DATABASE_URL, log);
  const bus = await openBus(settings.DATABASE_URL, pool, log);
  const rateLimiter = createRateLimiter(pool, settings.TOKEN_SECRET);
  const core: BaseContext = { ...parts, db, bus, rateLimiter };
  const push = createPush(core);
  const maps = await openMaps(core);
  return {
    ...core,
    maps,
    workers: openWorkers(core, maps),
    push,
    noticeQueue: startNoticeQueue({ ...core, push }),
    liveWriter: startLiveWriter(core),
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.liveWriter.close();
  await context.noticeQueue.close();
  await context.workers.close();
  await context.maps.close();
  await context.bus.close();
  await context.db.destroy();
}
