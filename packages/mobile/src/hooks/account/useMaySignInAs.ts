// Asks before another account takes over a phone that still holds the last
// one's unsent uploads, or its ride.

import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { selectUser } from '../../store/account';
import { selectUnsentEntries } from '../../store/outbox';
import { selectRecording } from '../../store/riding/recording';
import { useConfirm } from '../dialogs/useConfirm';

export function useMaySignInAs(): (email: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const confirm = useConfirm();

  return async email => {
    const state = store.getState();
    const owner = selectUser(state);
    const hasUnsent =
      selectUnsentEntries(state).length > 0 || selectRecording(state) !== null;
    if (!owner || !hasUnsent || email === owner.email) return true;
    return confirm({
      title: t('signIn.otherAccount.title'),
      message: t('signIn.otherAccount.message', { email: owner.email }),
      confirmLabel: t('signIn.otherAccount.confirm'),
    });
  };
}
