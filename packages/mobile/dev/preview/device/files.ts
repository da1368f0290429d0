// The app's files, as blobs in IndexedDB.

import { clear, del, get, set, update } from 'idb-keyval';
import type { Files } from '../../../src/device/files';

async function open(name: string): Promise<Blob> {
  const blob = await get<Blob>(name);
  if (!blob) throw new Error(`There is no file ${name}.`);
  return blob;
}

export const files: Files = {
  append: (name, text) =>
    update<Blob>(name, blob => new Blob([blob ?? '', text])),
  write: (name, text) => set(name, new Blob([text])),
  read: async name => (await get<Blob>(name))?.text() ?? null,
  sizeBytes: async name => (await get<Blob>(name))?.size ?? null,
  writtenBefore: async () => [],
  async keep(temporaryUri, name) {
    const response = await fetch(temporaryUri);
    await set(name, await response.blob());
  },
  async download({ url, headers }, name) {
    const response = await fetch(url, { headers }).catch(() => null);
    if (!response) return null;
    if (response.ok) await set(name, await response.blob());
    return response.status;
  },
  uri: async name => URL.createObjectURL(await open(name)),
  attach: async (form, name) => form.append('file', await open(name)),
  remove: name => del(name),
  removeAll: () => clear(),
};

export async function saveToDownloads(name: string): Promise<void> {
  const link = document.createElement('a');
  link.href = await files.uri(name);
  link.download = name.split('/').at(-1) ?? name;
  link.click();
}
