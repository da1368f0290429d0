// The system's file picker.

import { readFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import type { Documents } from '../media';

function noneIfDismissed(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
    return [];
  throw error;
}

export const documents: Documents = {
  async pick() {
    // Phones agree on no type for GPX, so every file can be picked.
    const [picked] = await pick().catch(noneIfDismissed);
    if (!picked) return null;

    // Android gives a content address, perhaps of a file in a cloud drive.
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    const path = decodeURIComponent(copy.localUri);
    return {
      name: picked.name ?? '',
      sizeBytes: (await stat(path)).size,
      readBytes: async () => toByteArray(await readFile(path, 'base64')),
    };
  },
};
