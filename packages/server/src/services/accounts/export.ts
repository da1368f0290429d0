// A copy of everything that is a rider's own, as a zip file.

import { access, constants, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Context } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import { streamUnzipped } from '../../helpers/gzipped';
import { streamZip, type ZipEntry } from '../../helpers/zip';
import { exportRoute } from '../files/exportRoute';
import { mediaFolder } from '../media/files';
import { getSubscription } from '../plans/subscriptions';
import { trackAsGpx } from '../tracks/tracks';
import { ownRecords } from './ownRecords';
import { listPasskeys } from '../signIn/passkeys';
import { listSensors } from './sensors';
import { getSettings } from './settings';
import { getUser } from './users';

const EXPORTS: RateLimit = { name: 'export', tries: 10, perSeconds: 3600 };

function jsonFile(name: string, load: () => Promise<object>): ZipEntry {
  return {
    name: `${name}.json`,
    read: async () => JSON.stringify(await load(), null, 2),
  };
}

function recordFiles(context: Context, userId: string): ZipEntry[] {
  return [
    jsonFile('account', () => getUser(context, userId)),
    jsonFile('settings', () => getSettings(context, userId)),
    jsonFile('subscription', () => getSubscription(context, userId)),
    jsonFile('passkeys', () => listPasskeys(context, userId)),
    jsonFile('sensors', () => listSensors(context, userId)),
    ...Object.entries(ownRecords(context.db, userId)).map(([name, query]) =>
      jsonFile(name, () => query.execute())
    ),
  ];
}

async function routeFiles(
  context: Context,
  userId: string
): Promise<ZipEntry[]> {
  const routes = await context.db
    .selectFrom('routes')
    .select(['id', 'name', 'visibility', 'waypoints', 'createdAt'])
    .where('ownerId', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
  return [
    jsonFile('routes', async () => routes),
    ...routes.map(({ id }) => ({
      name: `routes/${id}.gpx`,
      read: () => exportRoute(context, userId, id, 'gpx').then(streamUnzipped),
    })),
  ];
}

/** The JSON is the whole recording. The GPX, which gets passed on, leaves hidden samples out. */
async function trackFiles(
  context: Context,
  userId: string
): Promise<ZipEntry[]> {
  const ridden = await context.db
    .selectFrom('attendees')
    .select('rideId')
    .where('userId', '=', userId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('samples')
          .whereRef('samples.rideId', '=', 'attendees.rideId')
          .where('samples.userId', '=', userId)
          .where('samples.recorded', '=', true)
      )
    )
    .execute();
  return ridden.flatMap(({ rideId }) => [
    {
      name: `tracks/${rideId}.json`,
      read: () =>
        context.workers
          .run('samplesAsJson', { rideId, userId }, userId)
          .then(streamUnzipped),
    },
    {
      name: `tracks/${rideId}.gpx`,
      read: () =>
        trackAsGpx(context, userId, { rideId, userId }).then(streamUnzipped),
    },
  ]);
}

/** A file that the disk has lost is left out, and marked in media.json. */
async function mediaFiles(
  context: Context,
  userId: string
): Promise<ZipEntry[]> {
  const folder = mediaFolder(context, 'full');
  const media = await context.db
    .selectFrom('media')
    .selectAll()
    .where('ownerId', '=', userId)
    .execute();
  const records: object[] = [];
  const files: ZipEntry[] = [];
  for (const record of media) {
    const file = path.join(folder, record.storagePath);
    try {
      await access(file, constants.R_OK);
      records.push(record);
      files.push({
        name: `media/${record.id}${path.extname(file)}`,
        read: () => readFile(file),
      });
    } catch (err) {
      context.log.error({ err }, 'A media file is missing from an export');
      records.push({ ...record, fileMissing: true });
    }
  }
  return [jsonFile('media', async () => records), ...files];
}

export async function exportAccount(
  context: Context,
  userId: string
): Promise<Readable> {
  await context.rateLimiter.spend(EXPORTS, userId);
  return streamZip([
    ...recordFiles(context, userId),
    ...(await routeFiles(context, userId)),
    ...(await trackFiles(context, userId)),
    ...(await mediaFiles(context, userId)),
  ]);
}
