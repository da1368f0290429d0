// What outlives the app's process, in memory, so that a test can relaunch it.

import type { Tokens } from '@softpedal/shared';
import type { Device } from '../../src/device';
import { createLog } from '../../src/device/log';
import { createMemoryFiles } from './memoryFiles';

export interface Disk {
  values: Map<string, string>;
  files: Map<string, string>;
  tokens: Tokens | null;
}

/** Empty, or a copy that the app on the old disk can no longer change. */
export function createDisk(old?: Disk): Disk {
  return {
    values: new Map(old?.values),
    files: new Map(old?.files),
    tokens: old?.tokens ?? null,
  };
}

export function mountDisk(
  disk: Disk,
  clock: Device['clock']
): Pick<Device, 'files' | 'keychain' | 'log' | 'storage'> {
  const files = createMemoryFiles(disk.files);
  return {
    files,
    log: createLog(files, clock),
    storage: {
      getItem: async key => disk.values.get(key) ?? null,
      setItem: async (key, value) => void disk.values.set(key, value),
      removeItem: async key => void disk.values.delete(key),
      eraseAll: async () => disk.values.clear(),
    },
    keychain: {
      read: async () => disk.tokens,
      write: async tokens => void (disk.tokens = tokens),
      clear: async () => void (disk.tokens = null),
    },
  };
}
