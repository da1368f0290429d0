// Where media lie under DATA_DIR. A file is listed as loose before it is
// written and until its record is committed, so a crash leaves none unknown.

import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MEDIA_SIZES, type MediaSize } from '@softpedal/shared';
import type { StorageSettings } from '../../config/settings';
import type { Database } from '../../db/database';

export interface MediaStore {
  db: Database;
  settings: StorageSettings;
}

interface PreparedMedia {
  extension: string;
  full: Buffer;
  thumbnail?: Buffer;
  durationMs?: number;
}

export interface WrittenMedia {
  storagePath: string;
  sizeBytes: number;
  durationMs?: number;
}

export function mediaFolder(
  { settings }: MediaStore,
  name: MediaSize | 'incoming'
): string {
  return path.join(settings.DATA_DIR, 'media', name);
}

/** Each call gets a path of its own, so racing repeats never share a file. */
export async function writeLooseFiles(
  store: MediaStore,
  media: PreparedMedia
): Promise<WrittenMedia> {
  const name = randomUUID();
  const storagePath = `${name.slice(0, 2)}/${name}.${media.extension}`;
  await store.db.insertInto('looseFiles').values({ storagePath }).execute();

  for (const size of MEDIA_SIZES) {
    const bytes = media[size];
    if (!bytes) continue;
    const file = path.join(mediaFolder(store, size), storagePath);
    await mkdir(path.dirname(file), { recursive: true });
    // The phone drops its copy once we answer, so ours must be on the disk.
    await writeFile(file, bytes, { flush: true });
  }
  const { full, durationMs } = media;
  return { storagePath, sizeBytes: full.length, durationMs };
}

export async function removeLooseFiles(
  store: MediaStore,
  files: { storagePath: string }[]
): Promise<void> {
  for (const { storagePath } of files) {
    for (const size of MEDIA_SIZES) {
      const file = path.join(mediaFolder(store, size), storagePath);
      await rm(file, { force: true });
    }
    await store.db
      .deleteFrom('looseFiles')
      .where('storagePath', '=', storagePath)
      .execute();
  }
}
