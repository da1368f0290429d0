// The release entry: reads the settings, builds the real parts and listens.

import { readSettings } from './config/settings';
import { systemClock } from './helpers/clock';
import { createLog } from './helpers/log';
import { logCrashes, runMain, stopOnSignal } from './helpers/process';
import { createSmtpMailer } from './services/mail/mailer';
import { createSocketPush } from './services/notifications/socketPush';
import { noStore } from './services/plans/purchaseVerifier';
import { startServer } from './startServer';

await runMain(async () => {
  const settings = readSettings();
  const log = createLog(settings.LOG_LEVEL);
  logCrashes(log);
  const server = await startServer({
    settings,
    log,
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    purchases: noStore,
    createPush: createSocketPush,
  });
  stopOnSignal(server.stop);
  log.info({ port: server.port }, 'Softpedal is listening');
});
