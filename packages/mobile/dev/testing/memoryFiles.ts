// The app's files in a map, which a test can keep across a relaunch.

import type { Files } from '../../src/device/files';

export function createMemoryFiles(disk: Map<string, string>): Files {
  async function write(name: string, text: string): Promise<void> {
    disk.set(name, text);
  }
  return {
    write,
    append: (name, text) => write(name, (disk.get(name) ?? '') + text),
    read: async name => disk.get(name) ?? null,
    sizeBytes: async name => disk.get(name)?.length ?? null,
    writtenBefore: async () => [],
    keep: (temporaryUri, name) => write(name, temporaryUri),
    download: ({ url }, name) => write(name, url).then(() => 200),
    uri: async name => `file:///${name}`,
    attach: async (form, name) => form.append('file', name),
    async remove(name) {
      disk.delete(name);
    },
    removeAll: async () => disk.clear(),
  };
}
