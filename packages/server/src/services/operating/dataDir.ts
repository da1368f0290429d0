// Makes sure at start-up that DATA_DIR is there.

import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { sql } from 'kysely';
import type { BaseContext } from '../../context';
import { OperatorError } from '../../helpers/errors';

/** Past the first run, a missing folder is likely a volume that is not mounted. */
export async function prepareDataDir({
  db,
  settings: { DATA_DIR },
  log,
}: BaseContext): Promise<void> {
  if (existsSync(DATA_DIR)) return;
  const { rows } = await sql`
    select from media union all select from region limit 1
  `.execute(db);
  if (rows.length > 0) {
    throw new OperatorError(
      `DATA_DIR (${DATA_DIR}) does not exist, but the database expects photos or a map there: mount or restore it, or create the folder to start without them.`
    );
  }
  await mkdir(DATA_DIR, { recursive: true }).catch(
    (error: NodeJS.ErrnoException) => {
      throw new OperatorError(
        `DATA_DIR (${DATA_DIR}) does not exist and cannot be created (${error.code}).`
      );
    }
  );
  log.warn({ DATA_DIR }, 'DATA_DIR did not exist, and was created empty');
}
