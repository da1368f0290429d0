// The real parts of a release. This is where a push or billing vendor plugs in.

import { readSettings } from './config/settings';
import type { Parts } from './context';
import { systemClock } from './helpers/clock';
import { createLog } from './helpers/log';
import { createSmtpMailer } from './services/mail/mailer';
import { createSocketPush } from './services/notifications/socketPush';
import { noStore } from './services/plans/purchaseVerifier';
import { startWorkerProcess } from './workers/workerProcess';

export function releaseParts(): Parts {
  const settings = readSettings();
  return {
    settings,
    log: createLog(settings.LOG_LEVEL),
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    purchases: noStore,
    startWorker: startWorkerProcess,
    createPush: createSocketPush,
  };
}
