// Runs something that the rider asked for, so that no failure passes unseen.

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { toFailure } from '../helpers/failure';
import { useFailureText } from './useFailureText';
import { useToast } from './useToast';

/** Says whether it worked. A full plan opens the Paywall; the rest is a toast. */
export function useAttempt(): (work: Promise<unknown>) => Promise<boolean> {
  const navigation = useNavigation();
  const toast = useToast();
  const failureText = useFailureText();
  return useCallback(
    async work => {
      try {
        await work;
        return true;
      } catch (error) {
        const { code, details } = toFailure(error);
        if (code === 'tier_limit')
          navigation.navigate('Paywall', {
            allowance: String(details?.allowance),
          });
        else toast(failureText(error));
        return false;
      }
    },
    [failureText, navigation, toast]
  );
}
