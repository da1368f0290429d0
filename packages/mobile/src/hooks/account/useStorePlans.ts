// What the app store sells.

import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../context/RuntimeContext';
import type { StorePlan } from '../../device/billing';

type Plans = StorePlan[] | 'loading' | 'unreachable';

export interface StorePlans {
  plans: Plans;
  reload(): void;
}

export function useStorePlans(): StorePlans {
  const { billing, log } = useDevice();
  const [plans, setPlans] = useState<Plans>('loading');
  const reload = useCallback(() => {
    setPlans('loading');
    billing.getPlans().then(setPlans, error => {
      log.error('ask the store for its plans', error);
      setPlans('unreachable');
    });
  }, [billing, log]);

  useEffect(reload, [reload]);
  return { plans, reload };
}
