// Runs something that the rider asked for, so that no failure passes unseen.

import { useCallback, useState } from 'react';
import { useDevice } from '../context/RuntimeContext';
import { toFailure } from '../helpers/failure';
import { useOpenPaywall } from './account/useOpenPaywall';
import { useFailureText } from './useFailureText';
import { useToast } from './useToast';

/** Says whether it worked. A full plan opens the Paywall; the rest is a toast. */
type Attempt = (work: Promise<unknown>) => Promise<boolean>;

export function useAttempt(): Attempt {
  const { log } = useDevice();
  const openPaywall = useOpenPaywall();
  const toast = useToast();
  const failureText = useFailureText();
  return useCallback(
    async work => {
      try {
        await work;
        return true;
      } catch (error) {
        log.error('act on a press', error);
        const failure = toFailure(error);
        if (failure.code === 'tier_limit') openPaywall(failure);
        else toast(failureText(error));
        return false;
      }
    },
    [failureText, log, openPaywall, toast]
  );
}

/** The same, for a control that shows that it is busy meanwhile. */
export function useBusyAttempt(): [attempt: Attempt, isBusy: boolean] {
  const attempt = useAttempt();
  const [isBusy, setIsBusy] = useState(false);

  const attemptWhileBusy: Attempt = work => {
    setIsBusy(true);
    return attempt(work).finally(() => setIsBusy(false));
  };
  return [attemptWhileBusy, isBusy];
}
