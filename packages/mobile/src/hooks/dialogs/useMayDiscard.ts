// Asks whether unsaved changes may be thrown away.

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

export function useMayDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }),
    [confirm, t]
  );
}
