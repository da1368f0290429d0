// `npm run map:import -- FOLDER`: makes the extract and the terrain tiles in
// FOLDER the server's region.

import path from 'node:path';
import { readStorageSettings } from '../config/settings';
import { openDatabase } from '../db/database';
import { OperatorError } from '../helpers/errors';
import { createLog } from '../helpers/log';
import { runMain } from '../helpers/process';
import { importRegion } from '../services/maps/import/importRegion';

await runMain(async () => {
  const [given, ...extra] = process.argv.slice(2);
  if (!given || extra.length > 0) {
    throw new OperatorError(
      'Name the folder that holds the .osm.pbf file and its .hgt tiles: npm run map:import -- FOLDER'
    );
  }
  // npm runs scripts in the project's root, and says where it was called.
  const folder = path.resolve(process.env.INIT_CWD ?? '.', given);

  const settings = readStorageSettings();
  const log = createLog(settings.LOG_LEVEL);
  const { db } = await openDatabase(settings.DATABASE_URL, log);
  try {
    const { name } = await importRegion(
      { db, log, settings },
      folder,
      console.log
    );
    console.log(`Imported ${name}. Running servers use it from now on.`);
  } finally {
    await db.destroy();
  }
});
