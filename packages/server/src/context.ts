// What an entry point hands in, and what every service is handed in turn.

import type { Settings, StorageSettings } from './config/settings';
import type { Bus } from './db/bus';
import type { Database } from './db/database';
import type { RateLimiter } from './db/rateLimiter';
import type { Clock } from './helpers/clock';
import type { Log } from './helpers/log';
import type { LiveWriter } from './services/live/liveWriter';
import type { Mailer } from './services/mail/mailer';
import type * as Engine from './services/maps/engine/messages';
import type { Maps } from './services/maps/maps';
import type { NoticeQueue } from './services/notifications/delivery/noticeQueue';
import type { PushGateway } from './services/notifications/pushGateway';
import type { PurchaseVerifier } from './services/plans/purchaseVerifier';
import type { StartWorker, Workers } from './workers/workers';

export interface Parts {
  settings: Settings;
  log: Log;
  clock: Clock;
  mailer: Mailer;
  purchases: PurchaseVerifier;
  startWorker: StartWorker;
  createPush(core: BaseContext): PushGateway;
}

/** The context as it stands before the parts that are built on it. */
export interface BaseContext extends Omit<Parts, 'createPush'> {
  db: Database;
  bus: Bus;
  rateLimiter: RateLimiter;
}

export interface Context extends BaseContext {
  /** On connections that are kept for an SOS, the bus and notices. */
  urgentDb: Database;
  maps: Maps;
  workers: Workers;
  push: PushGateway;
  noticeQueue: NoticeQueue;
  liveWriter: LiveWriter;
}

/** What a task is handed in a worker's process. */
export interface TaskContext extends Pick<Context, 'db' | 'log' | 'clock'> {
  settings: StorageSettings;
  /** Calls one of the server's `maps` in the same rider's turn. */
  askMaps<Name extends Engine.Task>(
    task: Name,
    input: Engine.Input<Name>
  ): Promise<Engine.Output<Name>>;
}

/** What an operator's command is handed. Most need only the storage settings. */
export interface OperatorContext extends Pick<Context, 'db' | 'bus' | 'clock'> {
  settings: StorageSettings;
  /** For work that needs all of a server's parts, and so all of its settings. */
  withServerContext<Result>(
    work: (context: Context) => Promise<Result>
  ): Promise<Result>;
}
