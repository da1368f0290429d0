// Buys or restores Plus, and remembers how the last try ended.

import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import {
  buyPlan,
  restorePurchase,
  type PurchaseOutcome,
} from '../../runtime/purchases';
import { selectUnsentReceipt } from '../../store/account';
import { useAppSelector } from '../useStore';
import { useStorePlans, type StorePlans } from './useStorePlans';

type Step = 'buying' | 'restoring';

export interface CheckoutState extends StorePlans {
  /** The store has given a receipt, which the server has not confirmed yet. */
  hasPaid: boolean;
  step: Step | null;
  outcome: PurchaseOutcome | null;
  buy(planId: string): void;
  restore(): void;
}

export function useCheckout(onActive: () => void): CheckoutState {
  const runtime = useRuntime();
  const storePlans = useStorePlans();
  const hasPaid = useAppSelector(selectUnsentReceipt) !== null;
  const [step, setStep] = useState<Step | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  async function follow(
    started: Step,
    work: Promise<PurchaseOutcome>
  ): Promise<void> {
    setStep(started);
    setOutcome(null);
    const ended = await work.finally(() => setStep(null));
    if (ended === 'active') onActive();
    // A receipt that waits is in the store, where it outlasts this screen.
    else if (ended !== 'waiting') setOutcome(ended);
  }

  return {
    ...storePlans,
    hasPaid,
    step,
    outcome,
    buy: planId => follow('buying', buyPlan(runtime, planId)),
    restore: () => follow('restoring', restorePurchase(runtime)),
  };
}
