// Signs out, after saying what that would end or lose.

import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { leaveAccount, waitForUploads } from '../../runtime/session';
import { selectUnsentReceipt } from '../../store/account';
import { selectUnsentEntries } from '../../store/outbox';
import type { RootState } from '../../store/reducer';
import { selectRecording } from '../../store/riding/recording';
import { selectIsClearingSos, selectMySos } from '../../store/safety/safety';
import { useBusyAttempt } from '../useAttempt';
import { useConfirm } from '../dialogs/useConfirm';

type SignOutRisk =
  'sos' | 'unsentSos' | 'unsentOk' | 'riding' | 'unsent' | 'receipt' | 'plain';

/** The gravest first. */
function signOutRisksOf(state: RootState): SignOutRisk[] {
  const risks: SignOutRisk[] = [];
  const sos = selectMySos(state);
  if (sos) risks.push(sos.receipt ? 'sos' : 'unsentSos');
  if (selectIsClearingSos(state)) risks.push('unsentOk');
  if (selectRecording(state)) risks.push('riding');
  if (selectUnsentEntries(state).length > 0) risks.push('unsent');
  if (selectUnsentReceipt(state)) risks.push('receipt');
  return risks;
}

export function useSignOut(): { signOut(): void; isBusy: boolean } {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [attempt, isBusy] = useBusyAttempt();
  const confirm = useConfirm();

  function accepts(risk: SignOutRisk): Promise<boolean> {
    return confirm({
      title: t(`account.signOut.${risk}.title`),
      message: t(`account.signOut.${risk}.message`),
      confirmLabel: t(`account.signOut.${risk}.confirm`),
    });
  }

  async function askAndLeave(): Promise<void> {
    const accepted = new Set<SignOutRisk>();
    const nextRisk = (): SignOutRisk | undefined =>
      signOutRisksOf(runtime.store.getState()).find(
        risk => !accepted.has(risk)
      );

    let risk: SignOutRisk | undefined = nextRisk() ?? 'plain';
    while (risk) {
      if (!(await accepts(risk))) return;
      if (risk === 'riding') {
        await runtime.recorder.finish();
        await waitForUploads(runtime);
      }
      accepted.add(risk);
      risk = nextRisk();
    }
    await leaveAccount(runtime);
  }

  return { isBusy, signOut: () => attempt(askAndLeave()) };
}
