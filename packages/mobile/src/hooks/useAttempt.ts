// Runs something that the rider asked for, so that no failure passes unseen.

import { useCallback } from 'react';
import { useDevice } from '../context/RuntimeContext';
import { toFailure } from '../helpers/failure';
import { useOpenPaywall } from './account/useOpenPaywall';
import { useFailureText } from './useFailureText';
import { useToast } from './useToast';

/** Says whether it worked. A full plan opens the Paywall; the rest is a toast. */
export function useAttempt(): (work: Promise<unknown>) => Promise<boolean> {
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
