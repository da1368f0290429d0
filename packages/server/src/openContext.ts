// Builds a context from its parts, and takes it down again in order.

import { sql } from 'kysely';
import type { BaseContext, Context, Parts } from './context';
import { openBus } from './db/bus';
import { connectDatabase } from './db/connect';
import { openDatabase } from './db/database';
import { createRateLimiter } from './db/rateLimiter';
import { startLiveWriter } from './services/live/liveWriter';
import { openMaps } from './services/maps/maps';
import { startNoticeQueue } from './services/notifications/delivery/noticeQueue';
import { openWorkers } from './workers/workers';

/** The bus and ordinary notices take five at most. */
const URGENT_CONNECTIONS = 8;

export async function openContext({
  createPush,
  ...parts
}: Parts): Promise<Context> {
  const { settings, log } = parts;
  const { db, pool } = await openDatabase(settings.DATABASE_URL, log);
  const urgent = connectDatabase(settings.DATABASE_URL, log, {
    connections: URGENT_CONNECTIONS,
  });
  // Kysely ends only a pool that it has used, and the bus uses this one directly.
  await sql`select`.execute(urgent.db);
  const bus = await openBus(settings.DATABASE_URL, urgent.pool, log);
  const rateLimiter = createRateLimiter(pool, settings.TOKEN_SECRET);
  const core: BaseContext = { ...parts, db, bus, rateLimiter };
  const push = createPush({ ...core, db: urgent.db });
  const maps = await openMaps(core);
  return {
    ...core,
    urgentDb: urgent.db,
    maps,
    workers: openWorkers(core, maps),
    push,
    noticeQueue: startNoticeQueue({ ...core, db: urgent.db, push }),
    liveWriter: startLiveWriter(core),
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.liveWriter.close();
  await context.noticeQueue.close();
  await context.workers.close();
  await context.maps.close();
  await context.bus.close();
  await context.urgentDb.destroy();
  await context.db.destroy();
}
