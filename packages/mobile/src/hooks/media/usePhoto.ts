// Takes or picks photos, and says so when the phone refuses.

import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import type { NoPhoto, PhotoSource, TemporaryFile } from '../../device/media';
import { useOfferSettings } from '../dialogs/useOfferSettings';
import { useToast } from '../useToast';

/** Null when there is no photo. */
function usePicker(): <Files extends object>(
  picking: Promise<Files | NoPhoto>
) => Promise<Files | null> {
  const { t } = useTranslation();
  const { log } = useDevice();
  const offerSettings = useOfferSettings();
  const toast = useToast();
  return async picking => {
    const result = await picking.catch(log.errorIn('photo picker'));
    if (!result) toast(t('media.photoFailed'));
    if (result === 'refused') await offerSettings(t('media.photosRefused'));
    return typeof result === 'object' ? result : null;
  };
}

export function usePhoto(): (
  source: PhotoSource
) => Promise<TemporaryFile | null> {
  const { photos } = useDevice();
  const pick = usePicker();
  return source => pick(photos[source]());
}

/** The camera gives one photo, and the library up to `most`. */
export function usePhotos(
  most: number
): (source: PhotoSource) => Promise<TemporaryFile[]> {
  const { photos } = useDevice();
  const pick = usePicker();
  return async source => {
    if (source === 'pick') return (await pick(photos.pickSeveral(most))) ?? [];
    const taken = await pick(photos.take());
    return taken ? [taken] : [];
  };
}
