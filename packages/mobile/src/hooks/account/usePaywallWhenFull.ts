// Opens the Paywall when the outbox finds the plan full while this screen is open.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { entryMoved } from '../../store/outbox';
import { useOpenPaywall } from './useOpenPaywall';

export function usePaywallWhenFull(): void {
  const { listen } = useRuntime();
  const openPaywall = useOpenPaywall();
  useFocusEffect(
    useCallback(
      () =>
        listen({
          actionCreator: entryMoved,
          effect({ payload: { failure } }) {
            if (failure?.code === 'tier_limit') openPaywall(failure);
          },
        }),
      [listen, openPaywall]
    )
  );
}
