// The app's files, in a folder of its own under Documents.

import * as fs from '@dr.pogodin/react-native-fs';
import { takeTurns } from '../../helpers/takeTurns';
import type { Files } from '../files';

const ROOT = `${fs.DocumentDirectoryPath}/softpedal`;
/** Android lets other apps read our files only from the cache. */
export const SHARED_COPIES = `${fs.CachesDirectoryPath}/shared`;

export const pathOf = (name: string): string => `${ROOT}/${name}`;
const uriOf = (name: string): string => `file://${pathOf(name)}`;

// The library runs calls side by side, and an append is not atomic.
const inTurn = takeTurns();

async function makeRoomFor(name: string): Promise<string> {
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
    const path = await makeRoomFor(name);
    // iOS refuses to move onto a file that exists.
    await removePath(path);
    await fs.moveFile(from, path);
  });
}

export const files: Files = {
  append: (name, text) =>
    inTurn(async () => fs.appendFile(await makeRoomFor(name), text)),
  write: (name, text) =>
    inTurn(async () => fs.writeFile(await makeRoomFor(name), text)),
  read: name => ifPresent(name, path => fs.readFile(path)),
  sizeBytes: name => ifPresent(name, async path => (await fs.stat(path)).size),
  keep: (temporaryUri, name) => moveIn(decodeURIComponent(temporaryUri), name),
  async download({ url, headers }, name) {
    // Android writes as it goes, and a cut connection would leave half a file.
    const toFile = await makeRoomFor(`${name}.part`);
    const { statusCode } = await fs.downloadFile({
      fromUrl: url,
      headers,
      toFile,
      cacheable: false,
    }).promise;
    if (statusCode === 200) await moveIn(toFile, name);
    return statusCode;
  },
  uri: async name => uriOf(name),
  async attach(form, name, mimeType) {
    form.append('file', { uri: uriOf(name), name: 'upload', type: mimeType });
  },
  remove: name => inTurn(() => removePath(pathOf(name))),
  removeAll: () =>
    inTurn(async () => {
      await removePath(ROOT);
      await removePath(SHARED_COPIES);
    }),
};
