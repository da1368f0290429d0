// Takes or picks a photo, and says so when the phone refuses.

import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/RuntimeContext';
import type { PhotoSource, TemporaryFile } from '../device/media';
import { useOfferSettings } from './useOfferSettings';
import { useToast } from './useToast';

export function usePhoto(): (
  source: PhotoSource
) => Promise<TemporaryFile | null> {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const offerSettings = useOfferSettings();
  const toast = useToast();
  return async source => {
    const result = await photos[source]().catch(() => null);
    if (result === null) toast(t('media.photoFailed'));
    if (result === 'refused') await offerSettings(t('media.photosRefused'));
    return typeof result === 'string' ? null : result;
  };
}
