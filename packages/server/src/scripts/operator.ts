// `npm run operator -- COMMAND`: reviews reports and looks after accounts. It
// works beside running servers, and open apps see its changes at once.

import { readStorageSettings } from '../config/settings';
import type { Context } from '../context';
import { openBus } from '../db/bus';
import { openDatabase } from '../db/database';
import { systemClock } from '../helpers/clock';
import { createLog } from '../helpers/log';
import { runMain } from '../helpers/process';
import { closeContext, openContext } from '../openContext';
import { releaseParts } from '../releaseParts';
import { readCommand } from './commands';
import { UnwellError } from './commands/command';

async function withServerContext<Result>(
  work: (context: Context) => Promise<Result>
): Promise<Result> {
  const context = await openContext(releaseParts());
  return work(context).finally(() => closeContext(context));
}

await runMain(async () => {
  const run = readCommand(process.argv.slice(2));
  const settings = readStorageSettings();
  const log = createLog(settings.LOG_LEVEL);
  const { db, pool } = await openDatabase(settings.DATABASE_URL, log);
  const bus = await openBus(settings.DATABASE_URL, pool, log);
  try {
    console.log(
      await run({ db, bus, settings, clock: systemClock, withServerContext })
    );
  } catch (error) {
    if (!(error instanceof UnwellError)) throw error;
    console.log(error.message);
    process.exitCode = 1;
  } finally {
    await bus.close();
    await db.destroy();
  }
});
