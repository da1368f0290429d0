// The camera and the photo library.

import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PhotoResult, Photos } from '../media';
import { mayUse } from './permissions';

// A size and a quality together make the picker re-encode, which turns HEIC into JPEG.
const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 3072,
  maxHeight: 3072,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function toResult({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): PhotoResult {
  if (didCancel) return 'cancelled';
  if (errorCode === 'permission') return 'refused';
  const photo = assets?.[0];
  if (!photo?.uri) throw new Error(errorMessage ?? errorCode);
  return { uri: photo.uri, mimeType: photo.type ?? 'image/jpeg' };
}

export const photos: Photos = {
  take: async () =>
    (await mayUse('camera'))
      ? toResult(await launchCamera(OPTIONS))
      : 'refused',
  pick: async () => toResult(await launchImageLibrary(OPTIONS)),
};
