// The file system, the keychain and MMKV, in memory.

import { basename } from 'node:path';
import { withIdleMethods, type Host, type NativeModules } from '../host';
import { fetchText } from './network';

interface Download {
  fromUrl: string;
  toFile: string;
  headers: Record<string, string>;
}

interface Service {
  service: string;
}

function fileAt({ kept }: Host, path: string): Buffer {
  const bytes = kept.files.get(path);
  if (!bytes) throw new Error(`ENOENT: ${path}`);
  return bytes;
}

function fileSystem(host: Host): object {
  const { files } = host.kept;
  const pathsAt = (path: string): string[] =>
    [...files.keys()].filter(file => `${file}/`.startsWith(`${path}/`));

  return {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    MainBundlePath: '/app',
    TemporaryDirectoryPath: '/temporary',
    exists: async (path: string) => pathsAt(path).length > 0,
    readDir: async (folder: string) =>
      pathsAt(folder).map(path => ({ path, name: basename(path) })),
    readFile: async (path: string) => fileAt(host, path).toString('base64'),
    stat: async (path: string) => ({ size: fileAt(host, path).length }),
    unlink: async (path: string) =>
      pathsAt(path).forEach(file => files.delete(file)),
    async writeFile(path: string, base64: string) {
      files.set(path, Buffer.from(base64, 'base64'));
    },
    async appendFile(path: string, base64: string) {
      const before = files.get(path) ?? Buffer.of();
      files.set(path, Buffer.concat([before, Buffer.from(base64, 'base64')]));
    },
    async copyFile(from: string, to: string) {
      files.set(to, fileAt(host, from));
    },
    async moveFile(from: string, to: string) {
      files.set(to, fileAt(host, from)).delete(from);
    },
    async downloadFile({ fromUrl: url, headers, toFile }: Download) {
      const answer = await fetchText(host, { method: 'GET', url, headers });
      files.set(toFile, Buffer.from(answer.text));
      return { statusCode: answer.status };
    },
    onDownloadResumable: () => ({ remove: () => undefined }),
  };
}

export function storageModules(host: Host): NativeModules {
  const { keychain } = host.kept;
  return {
    ReactNativeFs: fileSystem(host),
    RNKeychainManager: {
      getGenericPasswordForOptions: async ({ service }: Service) =>
        keychain.has(service) && { password: keychain.get(service) },
      resetGenericPasswordForOptions: async ({ service }: Service) =>
        keychain.delete(service),
    },
  };
}

export function mmkvFactory({ kept: { mmkv } }: Host): object {
  const read = (key: string): unknown => mmkv.get(key);
  return {
    createMMKV: () =>
      withIdleMethods({
        getBoolean: read,
        getString: read,
        set: (key: string, value: string | boolean) => mmkv.set(key, value),
        remove: (key: string) => mmkv.delete(key),
        clearAll: () => mmkv.clear(),
      }),
  };
}
