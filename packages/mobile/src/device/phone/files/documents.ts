// Files from outside: picked in the system's picker, or opened from another app.

import { readFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { LIMITS } from '@softpedal/shared';
import { toByteArray } from 'base64-js';
import type { Documents, PickedDocument } from '../../media';
import { removePath } from './files';
import type { Mailbox } from '../mailbox';
import { isAndroid } from '../platform';

/** `sizeBytes` is what the other app claims, or zero. */
interface OutsideFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

function noneIfDismissed(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
    return [];
  throw error;
}

function tooLarge(name: string, sizeBytes: number): PickedDocument {
  return {
    name,
    sizeBytes,
    readBytes: () => Promise.reject(new Error('The file is too large.')),
  };
}

async function open(file: OutsideFile): Promise<PickedDocument> {
  const { uri, name } = file;
  if (file.sizeBytes > LIMITS.fileBytes) return tooLarge(name, file.sizeBytes);

  // Android gives a content address, perhaps of a file in a cloud drive.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri);
  try {
    const { size } = await stat(path);
    if (size > LIMITS.fileBytes) return tooLarge(name, size);
    const bytes = toByteArray(await readFile(path, 'base64'));
    return { name, sizeBytes: size, readBytes: async () => bytes };
  } finally {
    // The library never clears its copies, and a track shows where a rider lives.
    await removePath(path);
  }
}

/** ReceivedFiles.kt adds the fragment. */
function fromAndroidUrl(url: string): OutsideFile {
  const [uri = '', fragment = ''] = url.split('#');
  const [size, ...name] = decodeURIComponent(fragment).split(':');
  return { uri, name: name.join(':'), sizeBytes: Number(size) };
}

/** iOS has already put a copy in the app's Inbox folder. */
function fromIosUrl(uri: string): OutsideFile {
  const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  return { uri, name, sizeBytes: 0 };
}

export function createDocuments(receivedUrls: Mailbox<string>): Documents {
  return {
    async pick() {
      // Phones agree on no type for GPX, so every file can be picked.
      const [picked] = await pick().catch(noneIfDismissed);
      if (!picked) return null;
      const { uri, name, size } = picked;
      return open({ uri, name: name ?? '', sizeBytes: size ?? 0 });
    },
    onReceive: onDocument =>
      receivedUrls.listen(url =>
        onDocument({
          open: async () =>
            open(isAndroid() ? fromAndroidUrl(url) : fromIosUrl(url)),
        })
      ),
  };
}
