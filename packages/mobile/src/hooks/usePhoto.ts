// Takes or picks a photo, and says so when the phone refuses.

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/RuntimeContext';
import type { Photos, TemporaryFile } from '../device/media';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

export function usePhoto(): (
  source: keyof Photos
) => Promise<TemporaryFile | null> {
  const { t } = useTranslation();
  const { links, photos } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  return useCallback(
    async source => {
      const result = await photos[source]().catch(() => null);
      if (result === null) toast(t('media.photoFailed'));
      if (result === 'refused') {
        const wantsSettings = await confirm({
          title: t('media.photosRefused'),
          confirmLabel: t('common.openSettings'),
          destructive: false,
        });
        if (wantsSettings) await links.openAppSettings();
      }
      return typeof result === 'string' ? null : result;
    },
    [confirm, links, photos, t, toast]
  );
}
