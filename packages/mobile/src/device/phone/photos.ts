// The camera and the photo library.

import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { NoPhoto, PhotoResult, Photos, TemporaryFile } from '../media';
import { mayUse } from './permissions';

// A size and a quality together make the picker re-encode, which turns HEIC into JPEG.
const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 3072,
  maxHeight: 3072,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function toFiles({
  didCancel,
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): [TemporaryFile, ...TemporaryFile[]] | NoPhoto {
  if (didCancel) return 'cancelled';
  if (errorCode === 'permission') return 'refused';
  const [first, ...others] = assets.flatMap(({ uri, type }) =>
    uri ? { uri, mimeType: type ?? 'image/jpeg' } : []
  );
  if (!first) throw new Error(errorMessage ?? errorCode);
  return [first, ...others];
}

function toFile(response: ImagePickerResponse): PhotoResult {
  const files = toFiles(response);
  return typeof files === 'string' ? files : files[0];
}

export const photos: Photos = {
  take: async () =>
    (await mayUse('camera')) ? toFile(await launchCamera(OPTIONS)) : 'refused',
  pick: async () => toFile(await launchImageLibrary(OPTIONS)),
  async pickSeveral(most) {
    const files = toFiles(
      await launchImageLibrary({ ...OPTIONS, selectionLimit: most })
    );
    // Android's older picker ignores the limit.
    return typeof files === 'string' ? files : files.slice(0, most);
  },
};
