// Asks before a screen with unsaved changes is left.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/RuntimeContext';

/** Call the function it gives after a save, to leave with no question. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await dialogs.confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSaved.current = true;
  }, []);
}
