// Opens the Paywall on the limit that a refusal names.

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Failure } from '../../helpers/failure';
import { ALLOWANCES } from '../../helpers/plans';

export function useOpenPaywall(): (refusal: Failure) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ details }) => {
      const allowance = ALLOWANCES.find(name => name === details?.allowance);
      navigation.navigate('Paywall', { allowance });
    },
    [navigation]
  );
}
