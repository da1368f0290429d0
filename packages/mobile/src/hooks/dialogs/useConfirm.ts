// Asks before something that cannot be undone.

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import type { Question } from '../../device/system';

export function useConfirm(): (
  question: Omit<Question, 'cancelLabel'> & { cancelLabel?: string }
) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  return useCallback(
    question =>
      dialogs.confirm({
        destructive: true,
        cancelLabel: t('common.cancel'),
        ...question,
      }),
    [dialogs, t]
  );
}
