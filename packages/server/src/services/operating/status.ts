// Whether each thing that the server depends on is well. A check says how it
// stands, or throws what is wrong.

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS } from '@softpedal/shared';
import { sql } from 'kysely';
import type { BaseContext } from '../../context';
import { fromNow } from '../../helpers/clock';
import { OperatorError } from '../../helpers/errors';
import { smtpTransport } from '../mail/mailer';
import { currentRegion } from '../maps/region';
import { mediaFolder } from '../media/files';

const GB = 1e9;
const OVERDUE_MS = 5 * MINUTE_MS;

export interface Finding {
  name: string;
  isWell: boolean;
  detail: string;
}

async function checkDatabase({ db }: BaseContext): Promise<string> {
  const { version, size } = await db
    .selectNoFrom([
      sql<string>`split_part(current_setting('server_version'), ' ', 1)`.as(
        'version'
      ),
      sql<string>`pg_size_pretty(pg_database_size(current_database()))`.as(
        'size'
      ),
    ])
    .executeTakeFirstOrThrow();
  return `PostgreSQL ${version}, ${size}`;
}

async function checkMail({ settings }: BaseContext): Promise<string> {
  await smtpTransport(settings.SMTP_URL).verify();
  return `${new URL(settings.SMTP_URL).host} lets us in`;
}

async function checkDisk(context: BaseContext): Promise<string> {
  const { DATA_DIR } = context.settings;
  if (!existsSync(DATA_DIR)) {
    throw new OperatorError(`DATA_DIR (${DATA_DIR}) does not exist`);
  }
  const probe = path.join(DATA_DIR, `status-${randomUUID()}`);
  await writeFile(probe, 'status').finally(() => rm(probe, { force: true }));

  const someMedia = await context.db
    .selectFrom('media')
    .select('storagePath')
    .orderBy('id')
    .limit(100)
    .execute();
  const missing = someMedia.filter(
    ({ storagePath }) =>
      !existsSync(path.join(mediaFolder(context, 'full'), storagePath))
  );
  if (missing.length > 0) {
    throw new OperatorError(
      `Missing from ${DATA_DIR}: ${missing.length} of ${someMedia.length} media files looked for`
    );
  }

  const { bavail, bsize } = await statfs(DATA_DIR);
  const freeGb = (bavail * bsize) / GB;
  const room = `${freeGb.toFixed(1)} GB free in ${DATA_DIR}`;
  if (freeGb < 1) throw new OperatorError(`Only ${room}`);
  return room;
}

async function checkMap(context: BaseContext): Promise<string> {
  const region = await currentRegion(context);
  if (!region) {
    throw new OperatorError('DATA_DIR holds no map: run npm run map:import');
  }
  return region.name;
}

async function checkJobs({ db, clock }: BaseContext): Promise<string> {
  const overdue = fromNow(clock, -OVERDUE_MS);
  const jobs = await db
    .selectFrom('jobs')
    .selectAll()
    .orderBy('name')
    .execute();
  const failing = jobs.filter(job => job.failures > 0).map(job => job.name);
  if (failing.length > 0) {
    throw new OperatorError(`Failing, see the log: ${failing.join(', ')}`);
  }
  if (!jobs.some(job => job.succeededAt && job.succeededAt > overdue)) {
    throw new OperatorError('None has run lately: is the server running?');
  }
  const stuck = await db
    .selectFrom('queuedNotices')
    .select('id')
    .where('queuedAt', '<', overdue)
    .limit(1)
    .executeTakeFirst();
  if (stuck) throw new OperatorError('Notices are not going out: see the log');
  return 'All are running, and no notice is held up';
}

const CHECKS = {
  database: checkDatabase,
  mail: checkMail,
  disk: checkDisk,
  map: checkMap,
  jobs: checkJobs,
};

export function checkStatus(context: BaseContext): Promise<Finding[]> {
  return Promise.all(
    Object.entries(CHECKS).map(([name, check]) =>
      check(context).then(
        detail => ({ name, isWell: true, detail }),
        (error: Error) => ({ name, isWell: false, detail: error.message })
      )
    )
  );
}
