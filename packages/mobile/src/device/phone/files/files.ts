// The app's files, in a folder of its own under Documents.

import * as fs from '@dr.pogodin/react-native-fs';
import { createSerialQueue } from '../../../helpers/async/serialQueue';
import type { Download, Files } from '../../files';

const ROOT = `${fs.DocumentDirectoryPath}/softpedal`;
/** Android lets other apps read our files only from the cache. */
export const SHARED_COPIES = `${fs.CachesDirectoryPath}/shared`;

export const pathOf = (name: string): string => `${ROOT}/${name}`;
const uriOf = (name: string): string => `file://${pathOf(name)}`;

// The library runs calls side by side, and an append is not atomic.
const inTurn = createSerialQueue();

async function ensureFolderFor(name: string): Promise<string> {
  const path = pathOf(name);
  // Tracks show where a rider lives, so they stay out of cloud backups.
  await fs.mkdir(path.slice(0, path.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  return path;
}

export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** The system keeps files of its own there, which it will not let go. */
async function emptyFolder(path: string): Promise<void> {
  const items = await fs.readDir(path);
  await Promise.allSettled(items.map(item => fs.unlink(item.path)));
}

// Android's library says ENOENT for any file that it cannot create. On iOS, 28
// is ENOSPC, and -3000 to -3005 are a download's file errors.
const WRITE_FAILURE =
  /ENOSPC|ENOENT|NSCocoaErrorDomain|NSPOSIXErrorDomain:28|NSURLErrorDomain:-300[0-5]/;

function isWriteFailure({ code, message }: Error & { code?: string }): boolean {
  return WRITE_FAILURE.test(`${code} ${message}`);
}

function downloadTo(
  toFile: string,
  { url, headers }: Download
): Promise<number | null> {
  return new Promise((resolve, reject) => {
    fs.downloadFile({
      fromUrl: url,
      headers,
      toFile,
      cacheable: false,
      // When iOS could resume a cut download, the library's promise never settles.
      resumable: () => resolve(null),
    }).promise.then(
      ({ statusCode }) => resolve(statusCode),
      error => (isWriteFailure(error) ? reject(error) : resolve(null))
    );
  });
}

function ifPresent<Result>(
  name: string,
  use: (path: string) => Promise<Result>
): Promise<Result | null> {
  return inTurn(async () =>
    (await fs.exists(pathOf(name))) ? use(pathOf(name)) : null
  );
}

function moveIn(from: string, name: string): Promise<void> {
  return inTurn(async () => {
    const path = await ensureFolderFor(name);
    // iOS refuses to move onto a file that exists.
    await removePath(path);
    await fs.moveFile(from, path);
  });
}

export const files: Files = {
  append: (name, text) =>
    inTurn(async () => fs.appendFile(await ensureFolderFor(name), text)),
  write: (name, text) =>
    inTurn(async () => fs.writeFile(await ensureFolderFor(name), text)),
  read: name => ifPresent(name, path => fs.readFile(path)),
  sizeBytes: name => ifPresent(name, async path => (await fs.stat(path)).size),
  async writtenBefore(folder, atMs) {
    const items = (await ifPresent(folder, fs.readDir)) ?? [];
    return items
      .filter(({ mtime }) => mtime && mtime.getTime() < atMs)
      .map(({ name }) => `${folder}/${name}`);
  },
  keep: (temporaryUri, name) => moveIn(decodeURIComponent(temporaryUri), name),
  async download(source, name) {
    // Android writes as it goes, and a cut connection would leave half a file.
    const toFile = await ensureFolderFor(`${name}.part`);
    try {
      const status = await downloadTo(toFile, source);
      if (status === 200) await moveIn(toFile, name);
      return status;
    } finally {
      await removePath(toFile);
    }
  },
  uri: async name => uriOf(name),
  async attach(form, name, mimeType) {
    form.append('file', { uri: uriOf(name), name: 'upload', type: mimeType });
  },
  remove: name => inTurn(() => removePath(pathOf(name))),
  removeAll: () =>
    inTurn(async () => {
      await removePath(ROOT);
      await emptyFolder(fs.CachesDirectoryPath);
      await emptyFolder(fs.TemporaryDirectoryPath);
    }),
};
