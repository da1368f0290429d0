// Says that a permission was refused, and offers the phone's Settings.

import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { useConfirm } from './useConfirm';

export function useOfferSettings(): (title: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useDevice();
  const confirm = useConfirm();
  return async title => {
    const wantsSettings = await confirm({
      title,
      confirmLabel: t('common.openSettings'),
      destructive: false,
    });
    if (wantsSettings) await links.openAppSettings();
  };
}
