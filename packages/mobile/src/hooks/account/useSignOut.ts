// Signs out, after saying what that would end or lose.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { leaveAccount, waitForUploads } from '../../runtime/session';
import { selectUnsentReceipt } from '../../store/account';
import { selectUnsentEntries } from '../../store/outbox';
import { selectRecording } from '../../store/recording';
import type { RootState } from '../../store/reducer';
import { selectMySos } from '../../store/safety';
import { useAttempt } from '../useAttempt';
import { useConfirm } from '../useConfirm';

type SignOutRisk = 'sos' | 'riding' | 'unsent' | 'receipt' | 'plain';

function signOutRiskOf(state: RootState): SignOutRisk {
  if (selectMySos(state)) return 'sos';
  if (selectRecording(state)) return 'riding';
  if (selectUnsentEntries(state).length > 0) return 'unsent';
  return selectUnsentReceipt(state) ? 'receipt' : 'plain';
}

export function useSignOut(): { signOut(): Promise<void>; isBusy: boolean } {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [isBusy, setIsBusy] = useState(false);

  function accepts(stake: SignOutRisk): Promise<boolean> {
    return confirm({
      title: t(`account.signOut.${stake}.title`),
      message: t(`account.signOut.${stake}.message`),
      confirmLabel: t(`account.signOut.${stake}.confirm`),
    });
  }

  async function askAndLeave(): Promise<void> {
    const { getState } = runtime.store;
    if (!(await accepts(signOutRiskOf(getState())))) return;
    if (selectRecording(getState())) {
      await runtime.recorder.finish();
      await waitForUploads(runtime);
      const left = signOutRiskOf(getState());
      if (left !== 'plain' && !(await accepts(left))) return;
    }
    await leaveAccount(runtime);
  }

  return {
    isBusy,
    async signOut() {
      setIsBusy(true);
      await attempt(askAndLeave());
      setIsBusy(false);
    },
  };
}
