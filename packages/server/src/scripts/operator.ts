// `npm run operator -- COMMAND`: reviews reports and looks after accounts. It
// works beside running servers, and open apps see its changes at once.

import { readStorageSettings } from '../config/settings';
import { openBus } from '../db/bus';
import { openDatabase } from '../db/database';
import { systemClock } from '../helpers/clock';
import { createLog } from '../helpers/log';
import { runMain } from '../helpers/process';
import { readCommand } from './operatorCommands';

await runMain(async () => {
  const run = readCommand(process.argv.slice(2));
  const settings = readStorageSettings();
  const log = createLog(settings.LOG_LEVEL);
  const { db, pool } = await openDatabase(settings.DATABASE_URL, log);
  const bus = await openBus(settings.DATABASE_URL, pool, log);
  try {
    console.log(await run({ db, bus, settings, clock: systemClock }));
  } finally {
    await bus.close();
    await db.destroy();
  }
});
