// Buys or restores Plus, and remembers how the last try ended.

import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import {
  buyPlan,
  restorePurchase,
  type PurchaseOutcome,
} from '../../runtime/purchases';

type Step = 'buying' | 'restoring';

interface Checkout {
  step: Step | null;
  outcome: PurchaseOutcome | null;
  buy(planId: string): void;
  restore(): void;
}

export function useCheckout(onActive: () => void): Checkout {
  const runtime = useRuntime();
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
    step,
    outcome,
    buy: planId => follow('buying', buyPlan(runtime, planId)),
    restore: () => follow('restoring', restorePurchase(runtime)),
  };
}
