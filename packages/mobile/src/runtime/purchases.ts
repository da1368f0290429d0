// Buying and restoring Plus. A receipt stays on the phone until the server has
// judged it, so a payment outlives lost signal and a killed app.

import { SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import type { StoreAnswer } from '../device/billing';
import { isRetryable, toFailure } from '../helpers/failure';
import type { Core } from '../services/core';
import { subscriptionApi } from '../services/account/subscription';
import {
  checkoutClosed,
  checkoutOpened,
  receiptAccepted,
  receiptRefused,
  selectUnsentReceipt,
} from '../store/account';
import { connected } from '../store/connection';
import { toastShown } from '../store/toast';

const RESEND_MS = 15 * SECOND_MS;

type ServerVerdict = 'active' | 'waiting' | 'taken' | 'unconfirmed';

export type PurchaseOutcome =
  StoreAnswer['status'] | ServerVerdict | 'unreachable';

async function sendReceipt(
  { store }: Core,
  receipt: string
): Promise<ServerVerdict> {
  const redeem = subscriptionApi.endpoints.redeemReceipt.initiate(receipt, {
    track: false,
  });
  try {
    store.dispatch(receiptAccepted(await store.dispatch(redeem).unwrap()));
    return 'active';
  } catch (error) {
    const failure = toFailure(error);
    if (isRetryable(failure)) return 'waiting';
    store.dispatch(receiptRefused());
    return failure.code === 'purchase_taken' ? 'taken' : 'unconfirmed';
  }
}

async function redeemAnswer(
  core: Core,
  asked: Promise<StoreAnswer>
): Promise<PurchaseOutcome> {
  const answer = await asked.catch(core.device.log.errorIn('ask the store'));
  // The money may have been taken all the same, so the next launch asks again.
  if (!answer) return 'unreachable';
  const receipt = answer.status === 'active' ? answer.receipt : null;
  core.store.dispatch(checkoutClosed(receipt));
  await core.flush();
  return receipt ? sendReceipt(core, receipt) : answer.status;
}

export async function buyPlan(
  core: Core,
  planId: string
): Promise<PurchaseOutcome> {
  core.store.dispatch(checkoutOpened());
  await core.flush();
  return redeemAnswer(core, core.device.billing.purchase(planId));
}

export function restorePurchase(core: Core): Promise<PurchaseOutcome> {
  return redeemAnswer(core, core.device.billing.restore());
}

export function syncPurchases(core: Core): void {
  const { device, i18n, listen, ready, store, watch } = core;
  let stopResending: Unsubscribe | null = null;

  async function resend(): Promise<void> {
    const receipt = selectUnsentReceipt(store.getState());
    if (!receipt) return;
    const verdict = await sendReceipt(core, receipt);
    if (verdict !== 'waiting')
      store.dispatch(toastShown(i18n.t(`account.purchase.${verdict}`)));
  }

  async function finishCheckout(): Promise<void> {
    if (store.getState().account.isCheckingOut)
      await redeemAnswer(core, device.billing.status());
  }

  listen({ actionCreator: connected, effect: resend });
  watch(selectUnsentReceipt, receipt => {
    stopResending?.();
    stopResending = receipt ? device.clock.every(RESEND_MS, resend) : null;
  });
  ready.then(finishCheckout).catch(device.log.errorIn('finish a checkout'));
}
